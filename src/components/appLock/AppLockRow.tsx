import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { METHOD_LABELS } from './methodLabels';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { SwitchRow } from '../settings/SwitchRow';

export function AppLockRow(): ReactElement {
  const { appLock } = useServices();
  const method = useStore(appLock.store, (state) => state.method);
  const isEnabled = useSetting('appLockEnabled');
  const hasPasscode = method !== 'none';
  return (
    <SwitchRow
      icon="lock-closed-outline"
      label={`Lock with ${METHOD_LABELS[method].name}`}
      description={hasPasscode ? undefined : 'First set an iPhone passcode in the Settings app.'}
      isDisabled={!hasPasscode}
      isOn={isEnabled}
      onChange={(isOn) => appLock.setAppLockEnabled(isOn)}
    />
  );
}
