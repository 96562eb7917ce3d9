import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './routes';
import { getStackScreenOptions, useNavigationTheme } from './useNavigationTheme';
import { TextButton } from '../components/common/TextButton';
import { useOpenNowRequest } from '../hooks/useOpenNowRequest';
import { EditEntryScreen } from '../screens/history/EditEntryScreen';
import { DeleteAllScreen } from '../screens/settings/DeleteAllScreen';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const navigation = useNavigationContainerRef();
  const theme = useNavigationTheme();

  // A tap that launches the app needs no handling, since the app starts on Now.
  useOpenNowRequest(() => navigation.navigate('Tabs', { screen: 'NowTab' }, { pop: true }));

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
