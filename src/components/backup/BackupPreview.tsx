import { greatest, least } from 'd3-array';
import { memo, type ReactElement } from 'react';

import { formatInteger } from '../../domain/countFormat';
import { APPEARANCE_NAMES } from '../../domain/settings';
import { formatDateTime, formatEntryTime } from '../../domain/timeFormat';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { Backup } from '../../services/backup/backupSchema';
import { RowGroup } from '../common/RowGroup';
import { ValueRow } from '../common/ValueRow';

interface BackupPreviewProps {
  backup: Backup;
}

/** Memoized, because it scans the entries and its parent renders on each progress update. */
export const BackupPreview = memo(function BackupPreview({
  backup: { createdAt, entries, readings, settings },
}: BackupPreviewProps): ReactElement {
  const timeContext = useTimeContext();
  const firstEntry = least(entries, (entry) => entry.createdAt);
  const lastEntry = greatest(entries, (entry) => entry.createdAt);

  return (
    <RowGroup>
      <ValueRow label="Backup date" value={formatDateTime(createdAt, timeContext)} />
      <ValueRow label="Entries" value={formatInteger(entries.length)} />
      {firstEntry && (
        <ValueRow label="First entry" value={formatEntryTime(firstEntry, timeContext)} />
      )}
      {lastEntry && <ValueRow label="Last entry" value={formatEntryTime(lastEntry, timeContext)} />}
      <ValueRow label="Pressure readings" value={formatInteger(readings.length)} />
      <ValueRow
        label="Unit and appearance"
        value={`${settings.unit}, ${APPEARANCE_NAMES[settings.appearance]}`}
      />
    </RowGroup>
  );
});
