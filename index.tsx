import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { iosGateways } from './src/gateways/ios/gateways';

void preventAutoHideAsync();

function Root(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App gateways={iosGateways} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
