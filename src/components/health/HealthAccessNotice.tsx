import type { ReactElement } from 'react';

import { useGateways } from '../../contexts/GatewaysContext';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';

interface HealthAccessNoticeProps {
  message: string;
}

/** Spells out the path to Health access, because iOS has no link to that page of Settings. */
export function HealthAccessNotice({ message }: HealthAccessNoticeProps): ReactElement {
  const { links } = useGateways();
  return (
    <Notice tone="info" message={message}>
      <AppText variant="caption" color="secondaryText">
        In Settings, go to Privacy & Security › Health › Stillair.
      </AppText>
      <Chip role="button" label="Open Settings" onPress={() => links.openSystemSettings()} />
    </Notice>
  );
}
