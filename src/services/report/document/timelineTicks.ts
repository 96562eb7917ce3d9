import { range } from 'd3-array';

import type { ChartGeometry } from '../../../domain/chartGeometry';
import type { AxisTick } from '../../../domain/chartLabels';
import { countDays, type DateRange, getDayStart } from '../../../domain/dateRange';
import { type LocalDate, parseLocalDate, shiftLocalDate } from '../../../domain/time';
import type { TimeContext } from '../../../domain/timeContext';

const MAX_DAYS_WITH_DAILY_TICKS = 14;
const MAX_DAYS_WITH_WEEKLY_TICKS = 92;

function isTickDate(date: LocalDate, dayCount: number, firstWeekday: number): boolean {
  if (dayCount <= MAX_DAYS_WITH_DAILY_TICKS) {
    return true;
  }
  const day = parseLocalDate(date);
  return dayCount <= MAX_DAYS_WITH_WEEKLY_TICKS ? day.day() === firstWeekday : day.date() === 1;
}

/** Returns a tick at the start of each day, week or month: the shortest step whose labels fit. */
export function buildDateTicks(
  { timeScale }: ChartGeometry,
  dateRange: DateRange,
  context: TimeContext,
): AxisTick[] {
  const dayCount = countDays(dateRange);
  return range(dayCount)
    .map((dayIndex) => shiftLocalDate(dateRange.startDate, dayIndex))
    .filter((date) => isTickDate(date, dayCount, context.firstWeekday))
    .map((date) => ({
      position: timeScale(Date.parse(getDayStart(date, context))),
      label: parseLocalDate(date).format('MMM D'),
    }));
}
