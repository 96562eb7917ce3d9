import { getFirstDate, type LocalMonth } from './calendar';
import { formatCount } from './countFormat';
import type { Rating } from './entry';
import { formatMood } from './entryDescription';
import { type LocalDate, parseLocalDate } from './time';
import { formatLongDate } from './timeFormat';

const WEEKDAY_INITIALS = 'SMTWTFS';

/** `weekday` 0 is Sunday. */
export function formatWeekdayInitial(weekday: number): string {
  return WEEKDAY_INITIALS.charAt(weekday);
}

/** "December 2026". */
export function formatLongMonth(month: LocalMonth): string {
  return parseLocalDate(getFirstDate(month)).format('MMMM YYYY');
}

/** "Dec". */
export function formatShortMonth(month: LocalMonth): string {
  return parseLocalDate(getFirstDate(month)).format('MMM');
}

/** "2 entries", or "2 matches" while a filter is active. */
export function formatEntryCount(count: number, isFiltered: boolean): string {
  return isFiltered
    ? formatCount(count, 'match', 'matches')
    : formatCount(count, 'entry', 'entries');
}

/** "Today, Saturday, January 9, 2 entries, Good, Low". */
export function describeDay(
  date: LocalDate,
  moods: readonly (Rating | null)[],
  { today, isFiltered }: { today: LocalDate; isFiltered: boolean },
): string {
  const parts = [
    date === today && 'Today',
    formatLongDate(date, today),
    formatEntryCount(moods.length, isFiltered),
    ...moods.map(formatMood),
  ];
  return parts.filter(Boolean).join(', ');
}
