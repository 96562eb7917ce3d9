import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBackupErrorMessage } from './backupErrorMessages';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useTask } from '../../hooks/useTask';
import type { Backup } from '../../services/backup/backupSchema';
import type { ProgressListener } from '../../services/progress';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ProgressMeter } from '../common/ProgressMeter';

interface PickBackupButtonProps {
  /** Receives the content of a valid file. */
  onPick: (backup: Backup) => void;
}

export function PickBackupButton({ onPick }: PickBackupButtonProps): ReactElement {
  const services = useServices();
  const { state, runTask } = useTask();

  async function pickBackup(onProgress: ProgressListener): Promise<void> {
    const backup = await services.backup.pickBackup(onProgress);
    if (backup !== null) {
      onPick(backup);
    }
  }

  if (state.status === 'running') {
    return <ProgressMeter label="Opening the file…" fraction={state.fraction} />;
  }
  return (
    <View style={styles.container}>
      <Button label="Restore from a file" variant="secondary" onPress={() => runTask(pickBackup)} />
      {state.status === 'failed' && (
        <Notice tone="error" message={getBackupErrorMessage(state.error)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
