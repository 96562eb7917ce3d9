import type { SqlExecutor } from '../gateways/database';

export interface LogCounts {
  entryCount: number;
  readingCount: number;
}

/** Scans an index of each table, so its cost grows with the log. */
export async function countLogRecords(connection: SqlExecutor): Promise<LogCounts> {
  const [counts] = await connection.selectRows<LogCounts>(
    `SELECT (SELECT count(*) FROM entries) AS entryCount,
       (SELECT count(*) FROM readings) AS readingCount`,
  );
  if (!counts) {
    throw new Error('The count query must return one row, received none');
  }
  return counts;
}

/** Reads at most `minimumCount` rows, whatever the size of the log. */
export async function hasMinimumEntryCount(
  connection: SqlExecutor,
  minimumCount: number,
): Promise<boolean> {
  const rows = await connection.selectRows('SELECT id FROM entries ORDER BY createdAt LIMIT ?', [
    minimumCount,
  ]);
  return rows.length === minimumCount;
}
