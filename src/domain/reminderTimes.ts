import { cross, sort } from 'd3-array';

import { addMinutes, MINUTES_PER_HOUR, type Timestamp } from './time';
import type { TimeContext } from './timeContext';
import { formatClockHour } from './timeFormat';
import { TREND_INTERVAL_MINUTES, TREND_TOLERANCE_MINUTES } from './trend';

/** Minutes after local midnight, from 0 to 1439. */
export type MinuteOfDay = number;

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export const MAX_DAILY_REMINDER_COUNT = 5;

export const DEFAULT_REMINDER_TIME: MinuteOfDay = 9 * MINUTES_PER_HOUR;
export const PRESET_REMINDER_TIMES: readonly MinuteOfDay[] = [9, 12, 15, 18].map(
  (hour) => hour * MINUTES_PER_HOUR,
);

export const NIGHT_END: MinuteOfDay = 7 * MINUTES_PER_HOUR;
const AFTERNOON_START: MinuteOfDay = 12 * MINUTES_PER_HOUR;
const EVENING_START: MinuteOfDay = 17 * MINUTES_PER_HOUR;
export const NIGHT_START: MinuteOfDay = 22 * MINUTES_PER_HOUR;

const REFERENCE_MIDNIGHT: Timestamp = '2000-01-01T00:00:00.000Z';

/** Returns `time` on a fixed date in UTC, where no daylight saving change can skip it. */
export function toReferenceTimestamp(time: MinuteOfDay): Timestamp {
  return addMinutes(REFERENCE_MIDNIGHT, time);
}

/** "9 AM" or "09:00". */
export function formatHourOfDay(time: MinuteOfDay, context: TimeContext): string {
  return formatClockHour(toReferenceTimestamp(time), { ...context, getUtcOffsetMinutes: () => 0 });
}

/** The night includes both `NIGHT_START` and `NIGHT_END`. */
export function getDayPeriod(time: MinuteOfDay): DayPeriod {
  if (time <= NIGHT_END || time >= NIGHT_START) {
    return 'night';
  }
  if (time < AFTERNOON_START) {
    return 'morning';
  }
  return time < EVENING_START ? 'afternoon' : 'evening';
}

/** Returns the distinct values of `times`, ascending. */
export function normalizeReminderTimes(times: readonly MinuteOfDay[]): MinuteOfDay[] {
  return sort(new Set(times));
}

/** Returns a daytime value that is not in `times`, if possible 3 hours from the last or the first. */
export function suggestReminderTime(times: readonly MinuteOfDay[]): MinuteOfDay {
  const candidates = [
    Math.max(...times) + TREND_INTERVAL_MINUTES,
    Math.min(...times) - TREND_INTERVAL_MINUTES,
    ...PRESET_REMINDER_TIMES,
  ];
  return (
    candidates.find((time) => getDayPeriod(time) !== 'night' && !times.includes(time)) ??
    DEFAULT_REMINDER_TIME
  );
}

/** Returns each pair of times on one day whose readings would give a trend, earlier time first. */
export function findTrendPairs(times: readonly MinuteOfDay[]): [MinuteOfDay, MinuteOfDay][] {
  return cross(times, times).filter(
    ([earlier, later]) =>
      Math.abs(later - earlier - TREND_INTERVAL_MINUTES) <= TREND_TOLERANCE_MINUTES,
  );
}

/** Returns how many of `times` would get a trend from an earlier one. */
export function countDailyTrends(times: readonly MinuteOfDay[]): number {
  return new Set(findTrendPairs(times).map(([, later]) => later)).size;
}
