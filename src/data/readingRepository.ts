import type { PressurePoint, PressureReading } from '../domain/reading';
import type { Timestamp, TimeWindow } from '../domain/time';
import type { SqlExecutor } from '../gateways/database';

/** Inserts in one statement, skips ids that exist and returns the number of inserted rows. */
export function insertReadings(
  connection: SqlExecutor,
  readings: readonly PressureReading[],
): Promise<number> {
  // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
  return connection.runStatement(
    `INSERT INTO readings (id, takenAt, hPa)
     SELECT value ->> 'id', value ->> 'takenAt', value ->> 'hPa' FROM json_each(?) WHERE true
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(readings)],
  );
}

/** Returns the latest reading at or before `timestamp`. */
export async function findLatestReading(
  connection: SqlExecutor,
  timestamp: Timestamp,
): Promise<PressureReading | null> {
  const [reading] = await connection.selectRows<PressureReading>(
    'SELECT id, takenAt, hPa FROM readings WHERE takenAt <= ? ORDER BY takenAt DESC LIMIT 1',
    [timestamp],
  );
  return reading ?? null;
}

export async function findReadingById(
  connection: SqlExecutor,
  id: string,
): Promise<PressureReading | null> {
  const [reading] = await connection.selectRows<PressureReading>(
    'SELECT id, takenAt, hPa FROM readings WHERE id = ?',
    [id],
  );
  return reading ?? null;
}

/** Returns the nearest reading on each side of `timestamp`, the earlier one first. */
export function listAdjacentReadings(
  connection: SqlExecutor,
  timestamp: Timestamp,
): Promise<PressurePoint[]> {
  return connection.selectRows<PressurePoint>(
    `SELECT takenAt, hPa FROM readings
     WHERE takenAt IN (
       (SELECT max(takenAt) FROM readings WHERE takenAt <= ?),
       (SELECT min(takenAt) FROM readings WHERE takenAt > ?)
     )
     ORDER BY takenAt`,
    [timestamp, timestamp],
  );
}

/** Returns the readings of `window`, oldest first. */
export async function listReadingsInWindow(
  connection: SqlExecutor,
  window: TimeWindow,
): Promise<PressurePoint[]> {
  const [readings = []] = await listReadingsByWindow(connection, [window]);
  return readings;
}

/** Returns the readings of each of `windows`, oldest first, using one statement. */
export async function listReadingsByWindow(
  connection: SqlExecutor,
  windows: readonly TimeWindow[],
): Promise<PressurePoint[][]> {
  // One JSON value per window crosses the native boundary faster than one row per reading.
  const rows = await connection.selectRows<{ readings: string }>(
    `SELECT (
       SELECT json_group_array(json_object('takenAt', takenAt, 'hPa', hPa) ORDER BY takenAt)
       FROM readings WHERE takenAt BETWEEN value ->> 'start' AND value ->> 'end'
     ) AS readings
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(windows)],
  );
  return rows.map((row) => JSON.parse(row.readings) as PressurePoint[]);
}
