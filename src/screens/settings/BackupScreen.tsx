import { type ReactElement, useState } from 'react';

import { DeviceBackupSection } from '../../components/backup/DeviceBackupSection';
import { PickBackupButton } from '../../components/backup/PickBackupButton';
import { RestoreFlow } from '../../components/backup/RestoreFlow';
import { SaveBackupButton } from '../../components/backup/SaveBackupButton';
import { IconDisc } from '../../components/common/IconDisc';
import { IllustratedMessage } from '../../components/common/IllustratedMessage';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { Section } from '../../components/common/Section';
import type { Backup } from '../../services/backup/backupSchema';

export function BackupScreen(): ReactElement {
  const [pickedBackup, setPickedBackup] = useState<Backup | null>(null);

  if (pickedBackup !== null) {
    return <RestoreFlow backup={pickedBackup} onClose={() => setPickedBackup(null)} />;
  }
  return (
    <ScreenScrollView>
      <IllustratedMessage
        illustration={<IconDisc icon="archive-outline" />}
        title="Take your log with you"
        description="One file holds your entries, pressure readings and display settings, ready for a new iPhone."
      />
      <Section footnote="Keep the file private. Anyone who has it can read it.">
        <SaveBackupButton label="Save a backup file" variant="primary" />
        <PickBackupButton onPick={setPickedBackup} />
      </Section>
      <DeviceBackupSection />
    </ScreenScrollView>
  );
}
