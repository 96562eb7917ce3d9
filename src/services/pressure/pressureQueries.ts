import {
  findLatestReading,
  listAdjacentReadings,
  listReadingsByWindow,
  listReadingsInWindow,
} from '../../data/readingRepository';
import type { EntryPressure, EntryWithReadings, LogEntry } from '../../domain/entry';
import { ENTRY_WINDOW_HOURS, OVERVIEW_WINDOW_HOURS } from '../../domain/movement';
import { isReadingAttachable, type PressureReading } from '../../domain/reading';
import { getWindowEndingAt, type Timestamp } from '../../domain/time';
import {
  classifyPressureTrend,
  type ComparedReading,
  getComparisonTarget,
  selectComparisonReading,
} from '../../domain/trend';
import type { SqlExecutor } from '../../gateways/database';
import type { PressureOverview } from '../../stores/createStores';

export async function loadComparedReading(
  connection: SqlExecutor,
  reading: PressureReading,
): Promise<ComparedReading> {
  const candidates = await listAdjacentReadings(connection, getComparisonTarget(reading));
  const comparison = selectComparisonReading(reading, candidates);
  return { reading, comparison, trend: classifyPressureTrend(reading, comparison) };
}

export async function loadPressureOverview(
  connection: SqlExecutor,
  now: Timestamp,
): Promise<PressureOverview> {
  const window = getWindowEndingAt(now, OVERVIEW_WINDOW_HOURS);
  const reading = await findLatestReading(connection, now);
  return {
    latest: reading && (await loadComparedReading(connection, reading)),
    window,
    readings: await listReadingsInWindow(connection, window),
  };
}

/** Returns the pressure fields of an entry made at `createdAt`. */
export async function loadEntryPressure(
  connection: SqlExecutor,
  createdAt: Timestamp,
): Promise<EntryPressure> {
  const reading = await findLatestReading(connection, createdAt);
  if (reading === null || !isReadingAttachable(reading, createdAt)) {
    return { pressureHPa: null, trend: 'unknown', readingId: null };
  }
  const { trend } = await loadComparedReading(connection, reading);
  return { pressureHPa: reading.hPa, trend, readingId: reading.id };
}

/** Pairs each of `entries` with the readings of its six-hour window, using one statement. */
export async function loadEntryReadings(
  connection: SqlExecutor,
  entries: readonly LogEntry[],
): Promise<EntryWithReadings[]> {
  const windows = entries.map((entry) => getWindowEndingAt(entry.createdAt, ENTRY_WINDOW_HOURS));
  const readingsByWindow = await listReadingsByWindow(connection, windows);
  return entries.map((entry, index) => ({ entry, readings: readingsByWindow[index] ?? [] }));
}
