import { selectEntries, STORED_COLUMN_NAMES, toColumnValues } from './entryRow';
import type { LogEntry } from '../domain/entry';
import type { TimeWindow } from '../domain/time';
import type { SqlExecutor } from '../gateways/database';

const INSERT_CLAUSE = `INSERT INTO entries (${STORED_COLUMN_NAMES.join(', ')})`;
const INSERT_SQL = `${INSERT_CLAUSE} VALUES (${STORED_COLUMN_NAMES.map(() => '?').join(', ')})`;

// "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
const UPSERT_SQL = `
  ${INSERT_CLAUSE}
  SELECT ${STORED_COLUMN_NAMES.map((_name, index) => `value ->> ${index}`).join(', ')}
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE
  SET ${STORED_COLUMN_NAMES.filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`)
    .join(', ')}`;

export async function insertEntry(connection: SqlExecutor, entry: LogEntry): Promise<void> {
  await connection.runStatement(INSERT_SQL, toColumnValues(entry));
}

/** Inserts `entries` in one statement. An entry whose id exists is overwritten. */
export async function upsertEntries(
  connection: SqlExecutor,
  entries: readonly LogEntry[],
): Promise<void> {
  await connection.runStatement(UPSERT_SQL, [JSON.stringify(entries.map(toColumnValues))]);
}

export async function deleteEntryById(connection: SqlExecutor, id: string): Promise<void> {
  await connection.runStatement('DELETE FROM entries WHERE id = ?', [id]);
}

export async function findEntryById(connection: SqlExecutor, id: string): Promise<LogEntry | null> {
  const [entry] = await selectEntries(connection, 'WHERE id = ?', [id]);
  return entry ?? null;
}

export function listEntriesInWindow(
  connection: SqlExecutor,
  { start, end }: TimeWindow,
): Promise<LogEntry[]> {
  return selectEntries(connection, 'WHERE createdAt BETWEEN ? AND ? ORDER BY createdAt, id', [
    start,
    end,
  ]);
}
