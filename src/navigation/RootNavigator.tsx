import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './routes';
import { getStackScreenOptions, useNavigationTheme } from './useNavigationTheme';
import { TextButton } from '../components/common/TextButton';
import { useGateways } from '../contexts/GatewaysContext';
import { EditEntryScreen } from '../screens/history/EditEntryScreen';
import { DeleteAllScreen } from '../screens/settings/DeleteAllScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const { links, notifications } = useGateways();
  const navigation = useNavigationContainerRef();
  const theme = useNavigationTheme();

  // Widgets and reminders have one destination. A launch starts there, so it needs no handling.
  useEffect(() => {
    function openNow(): void {
      navigation.navigate('Tabs', { screen: 'NowTab' }, { pop: true });
    }
    const unsubscribers = [links.subscribe(openNow), notifications.subscribeToTaps(openNow)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [links, navigation, notifications]);

  return (
    <NavigationContainer ref={navigation} theme={theme}>
      <Stack.Navigator screenOptions={getStackScreenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Group
          screenOptions={{
            presentation: 'modal',
            headerLeft: () => (
              <TextButton label="Cancel" weight="regular" onPress={() => navigation.goBack()} />
            ),
          }}
        >
          <Stack.Screen
            name="EditEntry"
            component={EditEntryScreen}
            options={{ title: 'Edit entry' }}
          />
          <Stack.Screen
            name="DeleteAll"
            component={DeleteAllScreen}
            options={{ title: 'Delete all data' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
