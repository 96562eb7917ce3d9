import { max, range } from 'd3-array';

import type { Rating } from './entry';
import { type LocalDate, parseLocalDate, shiftLocalDate } from './time';

/** A calendar month in the format YYYY-MM. */
export type LocalMonth = string;

/** The mood of each entry, oldest first, for every date that has an entry. */
export type MoodsByDate = ReadonlyMap<LocalDate, readonly (Rating | null)[]>;

const DAYS_PER_WEEK = 7;
const MONTHS_PER_YEAR = 12;

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getFirstDate(month: LocalMonth): LocalDate {
  return `${month}-01`;
}

export function shiftLocalMonth(month: LocalMonth, monthCount: number): LocalMonth {
  return parseLocalDate(getFirstDate(month)).add(monthCount, 'month').format('YYYY-MM');
}

/** Returns the weekday of each column, where 0 is Sunday. */
export function listWeekdays(firstWeekday: number): number[] {
  return range(DAYS_PER_WEEK).map((columnIndex) => (firstWeekday + columnIndex) % DAYS_PER_WEEK);
}

/** Returns rows of seven cells. A cell outside `month` is null. */
export function listWeeks(month: LocalMonth, firstWeekday: number): (LocalDate | null)[][] {
  const firstDate = getFirstDate(month);
  const firstDay = parseLocalDate(firstDate);
  const dayCount = firstDay.daysInMonth();
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(firstDay.day());
  return range(-leadingCellCount, dayCount, DAYS_PER_WEEK).map((startIndex) =>
    range(startIndex, startIndex + DAYS_PER_WEEK).map((dayIndex) =>
      dayIndex >= 0 && dayIndex < dayCount ? shiftLocalDate(firstDate, dayIndex) : null,
    ),
  );
}

/** Returns the distinct years of `months` in the format YYYY, newest first. */
export function listYears(months: readonly LocalMonth[]): string[] {
  return [...new Set(months.map((month) => month.slice(0, 'YYYY'.length)))].sort().reverse();
}

export function listMonthsOfYear(year: string): LocalMonth[] {
  return range(MONTHS_PER_YEAR).map((monthIndex) => shiftLocalMonth(`${year}-01`, monthIndex));
}

/** Returns the latest date of `month` that has an entry; failing that, `today` or the first date. */
export function selectDefaultDate(
  month: LocalMonth,
  moodsByDate: MoodsByDate,
  today: LocalDate,
): LocalDate {
  return max(moodsByDate.keys()) ?? (toLocalMonth(today) === month ? today : getFirstDate(month));
}
