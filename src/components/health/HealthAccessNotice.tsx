import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { OpenSettingsChip } from '../common/OpenSettingsChip';

interface HealthAccessNoticeProps {
  message: string;
}

/** Spells out the path to Health access, because iOS has no link to that page of Settings. */
export function HealthAccessNotice({ message }: HealthAccessNoticeProps): ReactElement {
  return (
    <Notice tone="info" message={message}>
      <AppText variant="caption" color="secondaryText">
        In the Settings app, go to Privacy & Security › Health › Stillair.
      </AppText>
      <OpenSettingsChip />
    </Notice>
  );
}
