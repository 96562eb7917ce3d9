import type { ReactElement } from 'react';

import { useGateways } from '../../contexts/GatewaysContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTask } from '../../hooks/useTask';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface DeleteEntryButtonProps {
  entryId: string;
}

export function DeleteEntryButton({ entryId }: DeleteEntryButtonProps): ReactElement {
  const { alerts, haptics } = useGateways();
  const { entries } = useServices();
  const { state, runTask } = useTask();

  async function confirmAndDeleteEntry(): Promise<void> {
    haptics.playEffect('warning');
    const isConfirmed = await alerts.requestConfirmation({
      title: 'Delete this entry?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) {
      await entries.deleteEntry(entryId);
    }
  }

  return (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn't delete. The entry is still here, so you can try again."
        />
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete entry"
        onPress={() => runTask(confirmAndDeleteEntry)}
      />
    </>
  );
}
