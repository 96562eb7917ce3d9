import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupPreview } from './BackupPreview';
import { RestoreResult } from './RestoreResult';
import { useServices } from '../../contexts/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTask } from '../../hooks/useTask';
import type { Backup } from '../../services/backup/backupSchema';
import type { RestoreCounts } from '../../services/backup/mergeBackup';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { FormLayout } from '../common/FormLayout';
import { IconDisc } from '../common/IconDisc';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { Notice } from '../common/Notice';
import { ProgressMeter } from '../common/ProgressMeter';

const TITLE = 'Restore this backup?';

interface RestoreFlowProps {
  backup: Backup;
  onClose: () => void;
}

/** Shows what `backup` holds, restores it on confirmation and then shows the counts. */
export function RestoreFlow({ backup, onClose }: RestoreFlowProps): ReactElement {
  const services = useServices();
  const { state, runTask } = useTask<RestoreCounts>();
  useAnnouncement(TITLE);
  // Leaving during the restore would hide its outcome.
  usePreventRemove(state.status === 'running', () => undefined);

  function startRestore(): void {
    runTask((onProgress) => services.backup.restoreBackup(backup, onProgress));
  }

  if (state.status === 'succeeded') {
    return <RestoreResult counts={state.result} onClose={onClose} />;
  }

  const footer = (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn't restore. Nothing in your log was changed. Check that your iPhone has free storage, then try again."
        />
      )}
      {state.status === 'running' ? (
        <ProgressMeter label="Restoring…" fraction={state.fraction} />
      ) : (
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.action} />
          <Button label="Restore" onPress={startRestore} style={styles.action} />
        </ButtonRow>
      )}
    </>
  );
  return (
    <FormLayout footer={footer}>
      <IllustratedMessage
        illustration={<IconDisc icon="download-outline" />}
        title={TITLE}
        description="It adds to your log and deletes nothing. If an entry is in both, the later edit is kept."
      />
      <BackupPreview backup={backup} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
