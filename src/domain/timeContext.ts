import { type LocalDate, type Timestamp, toLocalDate } from './time';

export interface LocalePreferences {
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

/** The phone's date, time zone and formats: the inputs of every date and time label. */
export interface TimeContext extends LocalePreferences {
  today: LocalDate;
  /** Returns the offset that the phone's current time zone has at `timestamp`. */
  getUtcOffsetMinutes: (timestamp: Timestamp) => number;
}

export interface EntryTime {
  createdAt: Timestamp;
  utcOffsetMinutes: number;
}

/** Returns the calendar date of `timestamp` in the time zone of `context`. */
export function getLocalDate(
  timestamp: Timestamp,
  context: Pick<TimeContext, 'getUtcOffsetMinutes'>,
): LocalDate {
  return toLocalDate(timestamp, context.getUtcOffsetMinutes(timestamp));
}

/** A daylight saving change since `createdAt` does not count as another time zone. */
export function isFromOtherTimeZone(entry: EntryTime, context: TimeContext): boolean {
  return entry.utcOffsetMinutes !== context.getUtcOffsetMinutes(entry.createdAt);
}

/** Returns the context in which to show and edit `entry`: that of the zone it was made in. */
export function getEntryTimeContext(entry: EntryTime, context: TimeContext): TimeContext {
  return isFromOtherTimeZone(entry, context)
    ? { ...context, getUtcOffsetMinutes: () => entry.utcOffsetMinutes }
    : context;
}
