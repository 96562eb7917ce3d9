import { rollup } from 'd3-array';

import { selectEntries } from './entryRow';
import { buildFilterPredicate } from './filterPredicate';
import { selectSingleRow } from './selectSingleRow';
import {
  getFirstDate,
  type LocalMonth,
  type MoodsByDate,
  shiftLocalMonth,
} from '../domain/calendar';
import type { LogEntry, Rating } from '../domain/entry';
import { EMPTY_FILTER, type EntryFilter, type MatchCounts } from '../domain/entryFilter';
import type { LocalDate } from '../domain/time';
import type { SqlExecutor } from '../gateways/database';

export interface PageRequest {
  /** The last entry of the previous page, or null for the first page. */
  cursor: Pick<LogEntry, 'createdAt' | 'id'> | null;
  limit: number;
  filter?: EntryFilter;
}

/** Returns one page of entries, newest first. */
export function listEntryPage(
  connection: SqlExecutor,
  { cursor, limit, filter = EMPTY_FILTER }: PageRequest,
): Promise<LogEntry[]> {
  const predicate = buildFilterPredicate(filter);
  return selectEntries(
    connection,
    `WHERE ${predicate.sql} ${cursor ? 'AND (createdAt, id) < (?, ?)' : ''}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...predicate.parameters, ...(cursor ? [cursor.createdAt, cursor.id] : []), limit],
  );
}

/** Returns the matching entries of `date`, newest first. */
export function listEntriesOnDate(
  connection: SqlExecutor,
  date: LocalDate,
  filter: EntryFilter,
): Promise<LogEntry[]> {
  const predicate = buildFilterPredicate(filter);
  return selectEntries(
    connection,
    `WHERE localDate = ? AND ${predicate.sql}
     ORDER BY createdAt DESC, id DESC`,
    [date, ...predicate.parameters],
  );
}

export async function listMoodsByDate(
  connection: SqlExecutor,
  month: LocalMonth,
  filter: EntryFilter,
): Promise<MoodsByDate> {
  const predicate = buildFilterPredicate(filter);
  const rows = await connection.selectRows<{ localDate: LocalDate; mood: Rating | null }>(
    `SELECT localDate, mood FROM entries
     WHERE localDate >= ? AND localDate < ? AND ${predicate.sql}
     ORDER BY localDate, createdAt, id`,
    [getFirstDate(month), getFirstDate(shiftLocalMonth(month, 1)), ...predicate.parameters],
  );
  return rollup(
    rows,
    (dateRows) => dateRows.map((row) => row.mood),
    (row) => row.localDate,
  );
}

export function countMatchingEntries(
  connection: SqlExecutor,
  filter: EntryFilter,
): Promise<MatchCounts> {
  const predicate = buildFilterPredicate(filter);
  return selectSingleRow<MatchCounts>(
    connection,
    `SELECT count(*) AS matchCount, (SELECT count(*) FROM entries) AS totalCount
     FROM entries WHERE ${predicate.sql}`,
    predicate.parameters,
  );
}

export async function countEntriesByMonth(
  connection: SqlExecutor,
  filter: EntryFilter,
): Promise<Map<LocalMonth, number>> {
  const predicate = buildFilterPredicate(filter);
  const rows = await connection.selectRows<{ month: LocalMonth; entryCount: number }>(
    `SELECT substr(localDate, 1, length('YYYY-MM')) AS month, count(*) AS entryCount
     FROM entries WHERE ${predicate.sql} GROUP BY month`,
    predicate.parameters,
  );
  return new Map(rows.map((row) => [row.month, row.entryCount]));
}
