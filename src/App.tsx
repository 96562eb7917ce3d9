import { type ReactElement, useMemo } from 'react';

import { AppContent } from './AppContent';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { RootView } from './components/common/RootView';
import { GatewaysContext } from './contexts/GatewaysContext';
import { AppThemeProvider } from './contexts/ThemeContext';
import type { Gateways } from './gateways/gateways';
import { ignoreFeedbackFailures } from './gateways/ignoreFeedbackFailures';

interface AppProps {
  gateways: Gateways;
}

/** The whole app. An entry point supplies `gateways` and the safe-area insets. */
export function App({ gateways }: AppProps): ReactElement {
  const appGateways = useMemo(() => ignoreFeedbackFailures(gateways), [gateways]);
  return (
    <GatewaysContext value={appGateways}>
      <AppThemeProvider>
        <RootView>
          <ErrorBoundary onError={() => gateways.lifecycle.hideSplashScreen()}>
            <AppContent />
          </ErrorBoundary>
        </RootView>
      </AppThemeProvider>
    </GatewaysContext>
  );
}
