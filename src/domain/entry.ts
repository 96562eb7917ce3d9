import type { PressurePoint } from './reading';
import { type LocalDate, type Timestamp, toLocalDate, toTimestamp } from './time';
import type { EntryTime } from './timeContext';
import type { Trend } from './trend';

/** The steps of both the mood scale and the condition scale. */
export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const SYMPTOM_TAGS = [
  'headache',
  'fatigue',
  'sleepiness',
  'lowFocus',
  'stiffShoulders',
] as const;
export type SymptomTag = (typeof SYMPTOM_TAGS)[number];

export const MOOD_NAMES: Record<Rating, string> = {
  1: 'Very low',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Very good',
};

export const SYMPTOM_NAMES: Record<SymptomTag, string> = {
  headache: 'Headache',
  fatigue: 'Fatigue',
  sleepiness: 'Sleepiness',
  lowFocus: 'Low focus',
  stiffShoulders: 'Stiff shoulders',
};

/** The fields of an entry that the user chooses. At least one of `mood` and `condition` is set. */
export interface EntryContent {
  mood: Rating | null;
  condition: Rating | null;
  tags: SymptomTag[];
  note: string | null;
}

/** The fields of an entry that come from its reading. */
export interface EntryPressure {
  pressureHPa: number | null;
  trend: Trend;
  readingId: string | null;
}

export interface LogEntry extends EntryTime, EntryContent, EntryPressure {
  id: string;
  updatedAt: Timestamp;
}

/** An entry with the readings of its six-hour window, oldest first. */
export interface EntryWithReadings {
  entry: LogEntry;
  readings: PressurePoint[];
}

/** Returns the calendar date of `entry` in the UTC offset that it was made in. */
export function getEntryDate(entry: EntryTime): LocalDate {
  return toLocalDate(entry.createdAt, entry.utcOffsetMinutes);
}

/** Increases even after the clock is set back, because a restore keeps the later `updatedAt`. */
export function getNextUpdatedAt(entry: LogEntry, now: Timestamp): Timestamp {
  return toTimestamp(Math.max(Date.parse(now), Date.parse(entry.updatedAt) + 1));
}
