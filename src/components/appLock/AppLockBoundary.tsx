import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PrivacyCover } from './PrivacyCover';
import { UnlockControls } from './UnlockControls';
import { GatewaysContext, useGateways } from '../../contexts/GatewaysContext';
import { useServices } from '../../contexts/ServicesContext';
import { guardGateways } from '../../services/appLock/guardGateways';

interface AppLockBoundaryProps {
  children: ReactNode;
}

/** Hides `children` while the app is locked or covered. They stay mounted and keep their state. */
export function AppLockBoundary({ children }: AppLockBoundaryProps): ReactElement {
  const gateways = useGateways();
  const { appLock } = useServices();
  const guardedGateways = useMemo(() => guardGateways(gateways, appLock), [appLock, gateways]);
  const { isLocked, isCovered } = useStore(appLock.store);
  const isContentHidden = isLocked || isCovered;

  // The keyboard and its word suggestions are in a window above the overlay.
  useEffect(() => {
    if (isContentHidden) {
      Keyboard.dismiss();
    }
  }, [isContentHidden]);

  return (
    <>
      {/* If this view were collapsable, a change of aria-hidden would reparent the native screens. */}
      <View aria-hidden={isContentHidden} collapsable={false} style={styles.content}>
        <GatewaysContext value={guardedGateways}>{children}</GatewaysContext>
      </View>
      {isContentHidden && (
        <gateways.WindowOverlay>
          <PrivacyCover>{isLocked && <UnlockControls />}</PrivacyCover>
        </gateways.WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
