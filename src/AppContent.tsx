import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';

import { AppLockBoundary } from './components/appLock/AppLockBoundary';
import { Banner } from './components/common/Banner';
import { FONT_ASSETS } from './constants/typography';
import { useGateways } from './contexts/GatewaysContext';
import { ServicesContext } from './contexts/ServicesContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupErrorScreen } from './screens/StartupErrorScreen';

/** Keeps the splash screen up until the fonts and the database are ready, then shows the tabs. */
export function AppContent(): ReactElement | null {
  const gateways = useGateways();
  const { state, retryStartup } = useStartup(gateways);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  // After a font error, text falls back to the system font.
  const isLoading = state.status === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    if (!isLoading) {
      gateways.lifecycle.hideSplashScreen();
    }
  }, [gateways, isLoading]);

  if (isLoading) {
    return null;
  }
  if (state.status === 'failed') {
    return <StartupErrorScreen error={state.error} onRetry={retryStartup} />;
  }
  return (
    <ServicesContext value={state.services}>
      <AppLockBoundary>
        <RootNavigator />
        <Banner />
      </AppLockBoundary>
    </ServicesContext>
  );
}
