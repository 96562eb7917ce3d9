import { ENTRY_COLUMNS, type EntryRow, parseEntryRow } from './entryRow';
import type { LogEntry } from '../domain/entry';
import type { SqlExecutor } from '../gateways/database';

export interface PageRequest {
  /** The last entry of the previous page, or null for the first page. */
  cursor: Pick<LogEntry, 'createdAt' | 'id'> | null;
  limit: number;
}

/** Returns one page of entries, newest first. */
export async function listEntryPage(
  connection: SqlExecutor,
  { cursor, limit }: PageRequest,
): Promise<LogEntry[]> {
  const rows = await connection.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM entries ${cursor ? 'WHERE (createdAt, id) < (?, ?)' : ''}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    cursor ? [cursor.createdAt, cursor.id, limit] : [limit],
  );
  return rows.map(parseEntryRow);
}
