import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useTask } from '../../hooks/useTask';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ProgressMeter } from '../common/ProgressMeter';

interface SaveBackupButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
  /** Receives true when the backup starts, and false when it fails or its share sheet closes. */
  onRunningChange?: (isRunning: boolean) => void;
}

/** Shows no confirmation, because a canceled share sheet cannot be told from a completed one. */
export function SaveBackupButton({
  label,
  variant,
  onRunningChange,
}: SaveBackupButtonProps): ReactElement {
  const { backup } = useServices();
  const { state, runTask } = useTask();

  function startBackup(): void {
    onRunningChange?.(true);
    runTask((onProgress) => backup.shareBackup(onProgress).finally(() => onRunningChange?.(false)));
  }

  if (state.status === 'running') {
    return <ProgressMeter label="Preparing the file…" fraction={state.fraction} />;
  }
  return (
    <View style={styles.container}>
      <Button label={label} variant={variant} onPress={startBackup} />
      {state.status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn't create the backup file. Check that your iPhone has free storage, then try again."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
