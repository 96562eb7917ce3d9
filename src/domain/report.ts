import { countDays, type DateRange } from './dateRange';
import type { SymptomTag } from './entry';
import { type LocalDate, parseLocalDate } from './time';

/** A longer timeline would be unreadable at the width of a page. */
const MAX_REPORT_DAY_COUNT = 366;
/** Bounds the memory and time that the phone needs to lay out the PDF. */
export const MAX_REPORT_ENTRY_COUNT = 2000;

export const RANGE_PRESETS = [
  { length: 30, unit: 'days' },
  { length: 90, unit: 'days' },
  { length: 6, unit: 'months' },
] as const;

/** A preset always ends today, also after midnight. A chosen range keeps its dates. */
export type RangeSelection = (typeof RANGE_PRESETS)[number] | DateRange;

export interface ReportSummary {
  entryCount: number;
  /** The number of dates with at least one entry. */
  loggedDayCount: number;
  symptomDayCounts: Record<SymptomTag, number>;
}

export type ReportErrorCode = 'reversedRange' | 'tooManyDays' | 'noEntries' | 'tooManyEntries';

export function resolveDateRange(selection: RangeSelection, today: LocalDate): DateRange {
  if ('startDate' in selection) {
    return selection;
  }
  const startDay = parseLocalDate(today).subtract(selection.length, selection.unit).add(1, 'day');
  return { startDate: startDay.format('YYYY-MM-DD'), endDate: today };
}

export function findDateRangeError(dateRange: DateRange): ReportErrorCode | null {
  const dayCount = countDays(dateRange);
  if (dayCount < 1) {
    return 'reversedRange';
  }
  return dayCount > MAX_REPORT_DAY_COUNT ? 'tooManyDays' : null;
}

export function findEntryCountError(entryCount: number): ReportErrorCode | null {
  if (entryCount === 0) {
    return 'noEntries';
  }
  return entryCount > MAX_REPORT_ENTRY_COUNT ? 'tooManyEntries' : null;
}
