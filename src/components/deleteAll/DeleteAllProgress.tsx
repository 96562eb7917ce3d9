import type { ReactElement } from 'react';

import { CenteredMessageLayout } from './CenteredMessageLayout';
import { IconDisc } from '../common/IconDisc';
import { ProgressMeter } from '../common/ProgressMeter';

interface DeleteAllProgressProps {
  fraction: number;
}

export function DeleteAllProgress({ fraction }: DeleteAllProgressProps): ReactElement {
  return (
    <CenteredMessageLayout
      illustration={<IconDisc icon="trash-outline" isDestructive />}
      title="Deleting your data"
      description="Keep Stillair open until this finishes."
    >
      <ProgressMeter label="Deleting…" fraction={fraction} />
    </CenteredMessageLayout>
  );
}
