import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SettingsStackParams } from './routes';
import { getStackScreenOptions } from './useNavigationTheme';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { PressureUnitScreen } from '../screens/settings/PressureUnitScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { ReportScreen } from '../screens/settings/ReportScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WidgetsScreen } from '../screens/settings/WidgetsScreen';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} options={{ headerShown: false }} />
      <Stack.Screen
        name="PressureUnit"
        component={PressureUnitScreen}
        options={{ title: 'Pressure unit' }}
      />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Widgets" component={WidgetsScreen} />
      <Stack.Screen name="Report" component={ReportScreen} options={{ title: 'PDF report' }} />
      <Stack.Screen
        name="Backup"
        component={BackupScreen}
        options={{ title: 'Backup and restore' }}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
