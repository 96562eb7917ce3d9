import type { LogEntry } from '../../src/domain/entry';
import type { PressureReading } from '../../src/domain/reading';
import { toTimestamp } from '../../src/domain/time';

/** `time` is in any ISO 8601 form. */
export function createReading(time: string, hPa: number): PressureReading {
  const takenAt = toTimestamp(time);
  return { id: `reading-${takenAt}`, takenAt, hPa };
}

/** Returns a mood-3 entry made in UTC. `reading` sets its pressure fields. */
export function createEntry(
  time: string,
  { reading, ...overrides }: Partial<LogEntry> & { reading?: PressureReading } = {},
): LogEntry {
  const createdAt = toTimestamp(time);
  return {
    id: `entry-${createdAt}`,
    createdAt,
    updatedAt: createdAt,
    utcOffsetMinutes: 0,
    mood: 3,
    condition: null,
    tags: [],
    note: null,
    pressureHPa: reading?.hPa ?? null,
    trend: 'unknown',
    readingId: reading?.id ?? null,
    ...overrides,
  };
}
