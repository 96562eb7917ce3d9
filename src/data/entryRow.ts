import { getEntryDate, type LogEntry, type SymptomTag } from '../domain/entry';
import { normalizeSearchText } from '../domain/noteSearch';
import type { LocalDate } from '../domain/time';
import type { SqlExecutor, SqlValue } from '../gateways/database';

/** The columns that `ENTRY_COLUMNS` selects. */
interface EntryRow extends Omit<LogEntry, 'tags'> {
  /** A JSON array. */
  tags: string;
}

/** Adds the derived columns, which exist for querying and are never read into an entry. */
interface StoredEntryRow extends EntryRow {
  localDate: LocalDate;
  normalizedNote: string | null;
}

const ENTRY_COLUMN_NAMES = [
  'id',
  'createdAt',
  'updatedAt',
  'utcOffsetMinutes',
  'mood',
  'condition',
  'tags',
  'note',
  'pressureHPa',
  'trend',
  'readingId',
] as const;

export const STORED_COLUMN_NAMES = [...ENTRY_COLUMN_NAMES, 'localDate', 'normalizedNote'] as const;
const ENTRY_COLUMNS = ENTRY_COLUMN_NAMES.join(', ');

function parseEntryRow(row: EntryRow): LogEntry {
  return { ...row, tags: JSON.parse(row.tags) as SymptomTag[] };
}

/** `clauses` is the SQL that follows `FROM entries`. */
export async function selectEntries(
  connection: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<LogEntry[]> {
  const rows = await connection.selectRows<EntryRow>(
    `SELECT ${ENTRY_COLUMNS} FROM entries ${clauses}`,
    parameters,
  );
  return rows.map(parseEntryRow);
}

/** Returns the values of `entry` in the order of `STORED_COLUMN_NAMES`. */
export function toColumnValues(entry: LogEntry): SqlValue[] {
  const row: StoredEntryRow = {
    ...entry,
    tags: JSON.stringify(entry.tags),
    localDate: getEntryDate(entry),
    normalizedNote: entry.note === null ? null : normalizeSearchText(entry.note),
  };
  return STORED_COLUMN_NAMES.map((name) => row[name]);
}
