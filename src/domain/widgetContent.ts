import { getLocalDate, type TimeContext } from './timeContext';
import { formatClockTime, formatDateTime } from './timeFormat';
import { formatPressure } from './units';
import type { WidgetSnapshot } from './widgetSnapshot';

/** What the app's pictures of the widgets show. It follows targets/widget/PressureEntry.swift. */
export interface WidgetContent extends WidgetSnapshot {
  isStale: boolean;
  formattedPressure: string;
  /** "9:41 AM", or "Jan 8, 6:20 PM" for a reading from another day. */
  formattedTime: string;
  /** " · stale", or empty. */
  staleSuffix: string;
}

export function createWidgetContent(
  snapshot: WidgetSnapshot,
  isStale: boolean,
  context: TimeContext,
): WidgetContent {
  const { hPa, takenAt, unit } = snapshot;
  const isFromToday = getLocalDate(takenAt, context) === context.today;
  return {
    ...snapshot,
    isStale,
    formattedPressure: formatPressure(hPa, unit),
    formattedTime: isFromToday
      ? formatClockTime(takenAt, context)
      : formatDateTime(takenAt, context),
    staleSuffix: isStale ? ' · stale' : '',
  };
}

/** "1011.5 hPa, Falling, 9:41 AM". `content` is null for an empty widget. */
export function describeWidgetContent(content: WidgetContent | null): string {
  if (content === null) {
    return 'No reading';
  }
  const { formattedPressure, trendLabel, formattedTime, staleSuffix } = content;
  return `${formattedPressure}, ${trendLabel}, ${formattedTime}${staleSuffix}`;
}
