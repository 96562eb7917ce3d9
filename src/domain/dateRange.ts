import { range } from 'd3-array';

import {
  addMinutes,
  type LocalDate,
  parseLocalDate,
  shiftLocalDate,
  type Timestamp,
  type TimeWindow,
  toTimestamp,
} from './time';
import { getLocalDate, type TimeContext } from './timeContext';

/** A span of calendar dates that includes both endpoints. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The count is zero or negative if the range ends before it starts. */
export function countDays({ startDate, endDate }: DateRange): number {
  return parseLocalDate(endDate).diff(parseLocalDate(startDate), 'day') + 1;
}

/** Returns consecutive ranges of at most `maxDayCount` days that cover `dateRange`. */
export function splitDateRange(dateRange: DateRange, maxDayCount: number): DateRange[] {
  const dayCount = countDays(dateRange);
  return range(0, dayCount, maxDayCount).map((dayIndex) => ({
    startDate: shiftLocalDate(dateRange.startDate, dayIndex),
    endDate: shiftLocalDate(dateRange.startDate, Math.min(dayIndex + maxDayCount, dayCount) - 1),
  }));
}

/** Returns the first instant of `date` in the phone's time zone. */
export function getDayStart(date: LocalDate, context: TimeContext): Timestamp {
  const utcMidnight = toTimestamp(date);
  // The second lookup corrects for a clock change between local midnight and UTC midnight.
  const estimate = addMinutes(utcMidnight, -context.getUtcOffsetMinutes(utcMidnight));
  const midnight = addMinutes(utcMidnight, -context.getUtcOffsetMinutes(estimate));
  // Where a clock change skips midnight, as in Chile, the day starts with that change.
  return getLocalDate(midnight, context) === date ? midnight : estimate;
}

/** Returns the last millisecond of `date` in the phone's time zone. */
export function getDayEnd(date: LocalDate, context: TimeContext): Timestamp {
  return toTimestamp(Date.parse(getDayStart(shiftLocalDate(date, 1), context)) - 1);
}

export function toTimeWindow({ startDate, endDate }: DateRange, context: TimeContext): TimeWindow {
  return { start: getDayStart(startDate, context), end: getDayEnd(endDate, context) };
}

/** "Jan 9, 2027". */
export function formatDateWithYear(date: LocalDate): string {
  return parseLocalDate(date).format('MMM D, YYYY');
}

/** "Dec 11, 2026 – Jan 9, 2027", or one date if the range is a single day. */
export function describeDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate
    ? formatDateWithYear(startDate)
    : `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`;
}
