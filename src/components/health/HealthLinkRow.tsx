import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HealthAccessNotice } from './HealthAccessNotice';
import { useServices } from '../../contexts/ServicesContext';
import { HEALTH_KINDS } from '../../domain/health';
import { formatHealthKinds } from '../../domain/healthDescription';
import { useSetting } from '../../hooks/useSetting';
import { useTask } from '../../hooks/useTask';
import { Notice } from '../common/Notice';
import { RowFooter } from '../settings/RowFooter';
import { SwitchRow } from '../settings/SwitchRow';

export function HealthLinkRow(): ReactElement {
  const { health, settings } = useServices();
  const authorizedKinds = useStore(health.authorization.store, (state) => state.authorizedKinds);
  const { state: request, runTask } = useTask();
  const isRequesting = request.status === 'running';
  const isDenied = authorizedKinds.length === 0;
  const isOn = useSetting('healthEnabled') && !isDenied;

  async function handleChange(shouldEnable: boolean): Promise<void> {
    if (shouldEnable) {
      runTask(() => health.authorization.enableLink());
    } else {
      await settings.changeSettings({ healthEnabled: false });
    }
  }

  return (
    <>
      <SwitchRow
        icon="heart-outline"
        label="Health link"
        description={`Writes ${formatHealthKinds(isOn ? authorizedKinds : HEALTH_KINDS)} to Apple Health. Never reads.`}
        isOn={isOn || isRequesting}
        isDisabled={isRequesting}
        onChange={handleChange}
      />
      {request.status === 'failed' && (
        <RowFooter>
          <Notice tone="error" message="Couldn't reach Health. Please try again." />
        </RowFooter>
      )}
      {isDenied && (
        <RowFooter>
          <HealthAccessNotice message="Health access is off. Allow it for Stillair, then turn the link on again." />
        </RowFooter>
      )}
    </>
  );
}
