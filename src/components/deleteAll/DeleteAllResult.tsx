import type { ReactElement } from 'react';

import { CenteredMessageLayout } from './CenteredMessageLayout';
import type { CleanupFailure } from '../../services/deleteAll/deleteAllService';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Notice } from '../common/Notice';
import { HealthAccessNotice } from '../health/HealthAccessNotice';

const FAILURE_MESSAGES: Record<CleanupFailure, string> = {
  overview: 'Now and the widgets may show your last reading until you open Stillair again.',
  cachedFiles:
    "Couldn't remove the temporary copies of your exports. Stillair will try again the next time you open it.",
  healthFailed:
    'Some samples are still in Health. Stillair will try again the next time you open it.',
  healthDenied: 'Some samples are still in Health because access is off. Allow it to remove them.',
};

interface DeleteAllResultProps {
  failures: readonly CleanupFailure[];
  onDone: () => void;
}

export function DeleteAllResult({ failures, onDone }: DeleteAllResultProps): ReactElement {
  return (
    <CenteredMessageLayout
      illustration={<IconDisc icon="checkmark" />}
      title="Your log was deleted"
      description="All entries and readings are gone from Stillair. Your settings are unchanged."
    >
      {failures.map((failure) =>
        failure === 'healthDenied' ? (
          <HealthAccessNotice key={failure} message={FAILURE_MESSAGES[failure]} />
        ) : (
          <Notice key={failure} tone="error" message={FAILURE_MESSAGES[failure]} />
        ),
      )}
      <Button label="Done" onPress={onDone} />
    </CenteredMessageLayout>
  );
}
