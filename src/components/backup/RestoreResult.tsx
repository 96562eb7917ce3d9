import type { ReactElement } from 'react';

import { formatInteger } from '../../domain/countFormat';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RestoreCounts } from '../../services/backup/mergeBackup';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { IconDisc } from '../common/IconDisc';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { RowGroup } from '../common/RowGroup';
import { ValueRow } from '../common/ValueRow';

const TITLE = 'Restore complete';

interface RestoreResultProps {
  counts: RestoreCounts;
  onClose: () => void;
}

export function RestoreResult({ counts, onClose }: RestoreResultProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <FormLayout footer={<Button label="Done" onPress={onClose} />}>
      <IllustratedMessage
        illustration={<IconDisc icon="checkmark" />}
        title={TITLE}
        description="Every entry from the file is in History."
      />
      <RowGroup>
        <ValueRow label="Entries added" value={formatInteger(counts.addedEntryCount)} />
        <ValueRow label="Entries updated" value={formatInteger(counts.updatedEntryCount)} />
        <ValueRow
          label="Entries already up to date"
          value={formatInteger(counts.unchangedEntryCount)}
        />
        <ValueRow label="Pressure readings added" value={formatInteger(counts.addedReadingCount)} />
      </RowGroup>
    </FormLayout>
  );
}
