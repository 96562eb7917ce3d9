import { BATCH_SIZE } from './batches';
import { selectEntries } from './entryRow';
import type { LogEntry } from '../domain/entry';
import type { PressureReading } from '../domain/reading';
import type { SqlExecutor } from '../gateways/database';

/** Smaller than `BATCH_SIZE`, since an entry costs several times the JavaScript work of a reading. */
export const ENTRY_BATCH_SIZE = 500;

type BatchHandler<Item> = (batch: Item[]) => Promise<void> | void;

async function forEachBatch<Item>(
  listBatchAfter: (lastItem?: Item) => Promise<Item[]>,
  handleBatch: BatchHandler<Item>,
): Promise<void> {
  let batch = await listBatchAfter();
  while (batch.length > 0) {
    await handleBatch(batch);
    batch = await listBatchAfter(batch.at(-1));
  }
}

/** Passes every entry to `handleBatch`, oldest first. No batch is empty. */
export function forEachEntryBatch(
  connection: SqlExecutor,
  handleBatch: BatchHandler<LogEntry>,
): Promise<void> {
  return forEachBatch(
    (lastEntry) =>
      selectEntries(connection, 'WHERE (createdAt, id) > (?, ?) ORDER BY createdAt, id LIMIT ?', [
        lastEntry?.createdAt ?? '',
        lastEntry?.id ?? '',
        ENTRY_BATCH_SIZE,
      ]),
    handleBatch,
  );
}

/** Passes every reading to `handleBatch`, oldest first. No batch is empty. */
export function forEachReadingBatch(
  connection: SqlExecutor,
  handleBatch: BatchHandler<PressureReading>,
): Promise<void> {
  return forEachBatch(
    (lastReading) =>
      connection.selectRows<PressureReading>(
        `SELECT id, takenAt, hPa FROM readings WHERE (takenAt, id) > (?, ?)
         ORDER BY takenAt, id LIMIT ?`,
        [lastReading?.takenAt ?? '', lastReading?.id ?? '', BATCH_SIZE],
      ),
    handleBatch,
  );
}

/** Omits the ids that no entry has. */
export function listEntriesByIds(
  connection: SqlExecutor,
  ids: readonly string[],
): Promise<LogEntry[]> {
  return selectEntries(connection, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
