import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** An instant in the format of `Date.toISOString`, so string order is chronological order. */
export type Timestamp = string;

/** A calendar date in the format YYYY-MM-DD. */
export type LocalDate = string;

/** An interval that includes both endpoints. */
export interface TimeWindow {
  start: Timestamp;
  end: Timestamp;
}

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;

export function toTimestamp(time: Date | number | string): Timestamp {
  return new Date(time).toISOString();
}

export function addMinutes(timestamp: Timestamp, minutes: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + minutes * MS_PER_MINUTE);
}

export function getElapsedMinutes(start: Timestamp, end: Timestamp): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE;
}

export function getWindowEndingAt(end: Timestamp, durationHours: number): TimeWindow {
  return { start: addMinutes(end, -durationHours * MINUTES_PER_HOUR), end };
}

/**
 * Returns the wall-clock fields of `timestamp` at a fixed offset. It shifts a UTC value, because
 * the `utcOffset` setter of dayjs depends on the daylight saving rules of the phone's zone.
 */
export function toWallClock(timestamp: Timestamp, utcOffsetMinutes: number): Dayjs {
  return dayjs.utc(addMinutes(timestamp, utcOffsetMinutes));
}

/** Returns the minutes after local midnight, from 0 to 1439. */
export function getMinuteOfDay(timestamp: Timestamp, utcOffsetMinutes: number): number {
  const wallClock = toWallClock(timestamp, utcOffsetMinutes);
  return wallClock.hour() * MINUTES_PER_HOUR + wallClock.minute();
}

export function toLocalDate(timestamp: Timestamp, utcOffsetMinutes: number): LocalDate {
  return addMinutes(timestamp, utcOffsetMinutes).slice(0, 'YYYY-MM-DD'.length);
}

export function parseLocalDate(date: LocalDate): Dayjs {
  return dayjs.utc(date);
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return parseLocalDate(date).add(dayCount, 'day').format('YYYY-MM-DD');
}
