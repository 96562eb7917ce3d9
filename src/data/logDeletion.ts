import { BATCH_SIZE } from './batches';
import type { SqlExecutor } from '../gateways/database';

/** In deletion order: an entry references its reading. Health links cascade from entries. */
export const LOG_TABLES = ['entries', 'readings'] as const;

/** Deletes up to `BATCH_SIZE` rows of `table` and returns their number, which is 0 once it is empty. */
export function deleteRowBatch(
  connection: SqlExecutor,
  table: (typeof LOG_TABLES)[number],
): Promise<number> {
  return connection.runStatement(
    `DELETE FROM ${table} WHERE rowid < (SELECT min(rowid) FROM ${table}) + ?`,
    [BATCH_SIZE],
  );
}
