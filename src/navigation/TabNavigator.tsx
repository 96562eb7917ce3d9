import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HistoryStack } from './HistoryStack';
import { SettingsStack } from './SettingsStack';
import type { TabParams } from './routes';
import { Icon } from '../components/common/Icon';
import { ICON_SIZE } from '../constants/layout';
import { TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { NowScreen } from '../screens/now/NowScreen';

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(
  title: string,
  icon: 'speedometer' | 'time' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size="lg"
        color={focused ? 'accentText' : 'secondaryText'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarIconStyle: { height: ICON_SIZE.lg },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TEXT_STYLES.micro,
        tabBarStyle: { backgroundColor: colors.tabBar },
      }}
    >
      <Tab.Screen
        name="NowTab"
        component={NowScreen}
        options={createTabOptions('Now', 'speedometer')}
      />
      <Tab.Screen
        name="HistoryTab"
        component={HistoryStack}
        options={createTabOptions('History', 'time')}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
