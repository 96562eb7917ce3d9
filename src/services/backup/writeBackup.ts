import { BACKUP_FORMAT, BACKUP_VERSION, type BackupHeader } from './backupSchema';
import { forEachEntryBatch, forEachReadingBatch } from '../../data/bulkQueries';
import { countLogRecords } from '../../data/logCounts';
import { selectSettings } from '../../data/settingsRepository';
import type { SqlExecutor } from '../../gateways/database';
import type { ExportFile } from '../../gateways/files';
import { getCurrentTimestamp } from '../clock';
import { createProgressCounter, type ProgressCounter, type ProgressListener } from '../progress';

/** Returns a function that appends records to one open JSON array, one record per line. */
function createRecordWriter(
  file: ExportFile,
  advanceProgress: ProgressCounter,
): (records: readonly object[]) => void {
  let separator = '\n';
  return (records) => {
    file.appendText(separator + records.map((record) => JSON.stringify(record)).join(',\n'));
    separator = ',\n';
    advanceProgress(records.length);
  };
}

/** Writes the JSON document in parts, so that only one batch of the log is in memory. */
export async function writeBackup(
  connection: SqlExecutor,
  file: ExportFile,
  onProgress: ProgressListener,
): Promise<void> {
  const { entryCount, readingCount } = await countLogRecords(connection);
  const advanceProgress = createProgressCounter(entryCount + readingCount, onProgress);
  const writeEntries = createRecordWriter(file, advanceProgress);
  const writeReadings = createRecordWriter(file, advanceProgress);
  const { unit, appearance } = await selectSettings(connection);
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: getCurrentTimestamp(),
    settings: { unit, appearance },
  };
  const headerFields = JSON.stringify(header).slice(1, -1);

  file.appendText(`{${headerFields},\n"entries":[`);
  await forEachEntryBatch(connection, writeEntries);
  file.appendText('\n],\n"readings":[');
  await forEachReadingBatch(connection, writeReadings);
  file.appendText('\n]}\n');
}
