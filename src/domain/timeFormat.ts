import {
  type LocalDate,
  MINUTES_PER_HOUR,
  parseLocalDate,
  shiftLocalDate,
  type Timestamp,
  toWallClock,
} from './time';
import {
  type EntryTime,
  getEntryTimeContext,
  getLocalDate,
  isFromOtherTimeZone,
  type TimeContext,
} from './timeContext';

function formatWallClock(timestamp: Timestamp, template: string, context: TimeContext): string {
  return toWallClock(timestamp, context.getUtcOffsetMinutes(timestamp)).format(template);
}

/** Appends the year unless it is the current one. */
function formatDateWithOptionalYear(date: LocalDate, template: string, today: LocalDate): string {
  const day = parseLocalDate(date);
  const isCurrentYear = day.year() === parseLocalDate(today).year();
  return day.format(isCurrentYear ? template : `${template}, YYYY`);
}

/** "9:41 AM" or "09:41". */
export function formatClockTime(timestamp: Timestamp, context: TimeContext): string {
  return formatWallClock(timestamp, context.uses24HourClock ? 'HH:mm' : 'h:mm A', context);
}

/** "9 AM" or "09:00". */
export function formatClockHour(timestamp: Timestamp, context: TimeContext): string {
  return formatWallClock(timestamp, context.uses24HourClock ? 'HH:mm' : 'h A', context);
}

/** "Sat". */
export function formatWeekday(timestamp: Timestamp, context: TimeContext): string {
  return formatWallClock(timestamp, 'ddd', context);
}

/** "Jan 9, 9:41 AM". */
export function formatDateTime(timestamp: Timestamp, context: TimeContext): string {
  const date = formatDateWithOptionalYear(getLocalDate(timestamp, context), 'MMM D', context.today);
  return `${date}, ${formatClockTime(timestamp, context)}`;
}

/** Omits the date of `timestamp` when it is `referenceDate`. */
export function formatTimeRelativeTo(
  timestamp: Timestamp,
  referenceDate: LocalDate,
  context: TimeContext,
): string {
  const date = getLocalDate(timestamp, context);
  if (date === referenceDate) {
    return formatClockTime(timestamp, context);
  }
  if (referenceDate === context.today && date === shiftLocalDate(context.today, -1)) {
    return `${formatClockTime(timestamp, context)} yesterday`;
  }
  return formatDateTime(timestamp, context);
}

/** "Saturday, January 9". */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatDateWithOptionalYear(date, 'dddd, MMMM D', today);
}

/** "Today", "Yesterday" or the long date. */
export function formatDayHeading(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  return date === shiftLocalDate(today, -1) ? 'Yesterday' : formatLongDate(date, today);
}

/** "+05:30" or "-04:00". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const magnitude = Math.abs(utcOffsetMinutes);
  const hours = String(Math.floor(magnitude / MINUTES_PER_HOUR)).padStart(2, '0');
  const minutes = String(magnitude % MINUTES_PER_HOUR).padStart(2, '0');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function formatZoneSuffix(entry: EntryTime, context: TimeContext): string {
  return isFromOtherTimeZone(entry, context)
    ? ` (UTC${formatUtcOffset(entry.utcOffsetMinutes)})`
    : '';
}

/** "Jan 9, 9:41 AM", with the offset if the entry is from another time zone. */
export function formatEntryTime(entry: EntryTime, context: TimeContext): string {
  const dateTime = formatDateTime(entry.createdAt, getEntryTimeContext(entry, context));
  return `${dateTime}${formatZoneSuffix(entry, context)}`;
}

/** "Saturday, January 9, 2027 at 9:41 AM", with the offset if the entry is from another time zone. */
export function formatLongEntryTime(entry: EntryTime, context: TimeContext): string {
  const entryContext = getEntryTimeContext(entry, context);
  const date = formatWallClock(entry.createdAt, 'dddd, MMMM D, YYYY', entryContext);
  const time = formatClockTime(entry.createdAt, entryContext);
  return `${date} at ${time}${formatZoneSuffix(entry, context)}`;
}
