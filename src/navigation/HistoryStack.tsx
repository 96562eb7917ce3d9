import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { HistoryStackParams } from './routes';
import { getStackScreenOptions } from './useNavigationTheme';
import { EntryDetailScreen } from '../screens/history/EntryDetailScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';

const Stack = createNativeStackNavigator<HistoryStackParams>();

export function HistoryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackScreenOptions}>
      <Stack.Screen name="History" component={HistoryScreen} options={{ headerShown: false }} />
      <Stack.Screen name="EntryDetail" component={EntryDetailScreen} options={{ title: 'Entry' }} />
    </Stack.Navigator>
  );
}
