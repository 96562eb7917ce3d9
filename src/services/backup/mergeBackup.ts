import type { Backup } from './backupSchema';
import { splitIntoBatches } from '../../data/batches';
import { ENTRY_BATCH_SIZE, listEntriesByIds } from '../../data/bulkQueries';
import { upsertEntries } from '../../data/entryRepository';
import { insertReadings } from '../../data/readingRepository';
import { updateSettingsRow } from '../../data/settingsRepository';
import type { LogEntry } from '../../domain/entry';
import type { SqlExecutor } from '../../gateways/database';
import type { HealthService } from '../health/healthService';
import { createProgressCounter, type ProgressListener } from '../progress';

export interface RestoreCounts {
  addedEntryCount: number;
  updatedEntryCount: number;
  /** Entries of the backup whose stored version is as recent or more recent. */
  unchangedEntryCount: number;
  addedReadingCount: number;
}

async function mergeEntries(
  connection: SqlExecutor,
  entries: readonly LogEntry[],
  health: HealthService,
): Promise<{ addedCount: number; updatedCount: number }> {
  const ids = entries.map((entry) => entry.id);
  const storedEntries = await listEntriesByIds(connection, ids);
  const storedEntriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));

  const additions = entries.filter((entry) => !storedEntriesById.has(entry.id));
  const updates = entries.flatMap((current) => {
    const previous = storedEntriesById.get(current.id);
    return previous && current.updatedAt > previous.updatedAt ? [{ previous, current }] : [];
  });

  await upsertEntries(connection, [...additions, ...updates.map((update) => update.current)]);
  await health.recordOverwrittenEntries(connection, updates);
  return { addedCount: additions.length, updatedCount: updates.length };
}

/** Merges by id and deletes nothing. Of two versions of an entry, the later `updatedAt` wins. */
export async function mergeBackup(
  connection: SqlExecutor,
  { entries, readings, settings }: Backup,
  health: HealthService,
  onProgress: ProgressListener,
): Promise<RestoreCounts> {
  const advanceProgress = createProgressCounter(entries.length + readings.length, onProgress);
  let addedReadingCount = 0;
  let addedEntryCount = 0;
  let updatedEntryCount = 0;

  // Readings come first, because entries reference them.
  for (const batch of splitIntoBatches(readings)) {
    addedReadingCount += await insertReadings(connection, batch);
    advanceProgress(batch.length);
  }
  for (const batch of splitIntoBatches(entries, ENTRY_BATCH_SIZE)) {
    const { addedCount, updatedCount } = await mergeEntries(connection, batch, health);
    addedEntryCount += addedCount;
    updatedEntryCount += updatedCount;
    advanceProgress(batch.length);
  }
  await updateSettingsRow(connection, settings);

  const unchangedEntryCount = entries.length - addedEntryCount - updatedEntryCount;
  return { addedEntryCount, updatedEntryCount, unchangedEntryCount, addedReadingCount };
}
