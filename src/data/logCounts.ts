import { selectSingleRow } from './selectSingleRow';
import type { SqlExecutor } from '../gateways/database';

export interface LogCounts {
  entryCount: number;
  readingCount: number;
}

/** Scans an index of each table, so its cost grows with the log. */
export function countLogRecords(connection: SqlExecutor): Promise<LogCounts> {
  return selectSingleRow<LogCounts>(
    connection,
    `SELECT (SELECT count(*) FROM entries) AS entryCount,
       (SELECT count(*) FROM readings) AS readingCount`,
  );
}

export async function hasEntries(connection: SqlExecutor): Promise<boolean> {
  const rows = await connection.selectRows('SELECT id FROM entries LIMIT 1');
  return rows.length > 0;
}
