import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { METHOD_LABELS } from './methodLabels';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';

export function UnlockControls(): ReactElement {
  const { appLock } = useServices();
  const { method, hasUnlockFailed } = useStore(appLock.store);
  const { name, icon } = METHOD_LABELS[method];
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <Icon name="lock-closed" size="sm" color="secondaryText" />
        <AppText color="secondaryText" style={styles.statusText}>
          Your log is locked
        </AppText>
      </View>
      {hasUnlockFailed && <Notice tone="error" message="Couldn't unlock. Please try again." />}
      <Button icon={icon} label={`Unlock with ${name}`} onPress={() => void appLock.unlockApp()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', flexGrow: 1, gap: SPACE.md },
  status: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    marginBottom: 'auto',
  },
  statusText: { flexShrink: 1 },
});
