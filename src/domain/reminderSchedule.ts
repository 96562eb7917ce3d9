import { range } from 'd3-array';

import { getDayPeriod, MAX_DAILY_REMINDER_COUNT, type MinuteOfDay } from './reminderTimes';
import type { Settings } from './settings';
import { addMinutes, getElapsedMinutes, getMinuteOfDay, type Timestamp } from './time';
import type { TimeContext } from './timeContext';
import { TREND_INTERVAL_MINUTES } from './trend';

export type ReminderSettings = Pick<
  Settings,
  'dailyRemindersEnabled' | 'dailyReminderMinutes' | 'followUpEnabled' | 'lastEntrySavedAt'
>;

export type ReminderTrigger =
  { type: 'daily'; minuteOfDay: MinuteOfDay } | { type: 'once'; dueAt: Timestamp };

export interface Reminder {
  identifier: string;
  title: string;
  body: string;
  trigger: ReminderTrigger;
}

/** A follow-up has the same text, so that a Lock Screen does not reveal that an entry was saved. */
export const REMINDER_TEXT = { title: 'Stillair', body: 'Time for a pressure reading.' } as const;

const FOLLOW_UP_IDENTIFIER = 'follow-up';
/** A follow-up at most this far from a daily reminder is omitted. */
export const FOLLOW_UP_EXCLUSION_MINUTES = 30;
/** iOS rejects a trigger that is no longer in the future when the request arrives. */
const MIN_LEAD_TIME_MINUTES = 1;

function getDailyIdentifier(index: number): string {
  return `daily-${index}`;
}

/** Every identifier that a schedule can contain. */
export const REMINDER_IDENTIFIERS: readonly string[] = [
  ...range(MAX_DAILY_REMINDER_COUNT).map(getDailyIdentifier),
  FOLLOW_UP_IDENTIFIER,
];

function isFollowUpAllowedAt(time: MinuteOfDay, dailyTimes: readonly MinuteOfDay[]): boolean {
  return (
    getDayPeriod(time) !== 'night' &&
    dailyTimes.every((dailyTime) => Math.abs(time - dailyTime) > FOLLOW_UP_EXCLUSION_MINUTES)
  );
}

/**
 * Returns the reminders that must be pending at `now`. A follow-up that is not allowed is omitted
 * instead of moved, because a reading at another time would give no trend.
 */
export function buildReminderSchedule(
  settings: ReminderSettings,
  now: Timestamp,
  getUtcOffsetMinutes: TimeContext['getUtcOffsetMinutes'],
): Reminder[] {
  const dailyTimes = settings.dailyRemindersEnabled ? settings.dailyReminderMinutes : [];
  const schedule: Reminder[] = dailyTimes.map((minuteOfDay, index) => ({
    ...REMINDER_TEXT,
    identifier: getDailyIdentifier(index),
    trigger: { type: 'daily', minuteOfDay },
  }));

  if (settings.followUpEnabled && settings.lastEntrySavedAt !== null) {
    const dueAt = addMinutes(settings.lastEntrySavedAt, TREND_INTERVAL_MINUTES);
    const dueTime = getMinuteOfDay(dueAt, getUtcOffsetMinutes(dueAt));
    const isUpcoming = getElapsedMinutes(now, dueAt) >= MIN_LEAD_TIME_MINUTES;
    if (isUpcoming && isFollowUpAllowedAt(dueTime, dailyTimes)) {
      schedule.push({
        ...REMINDER_TEXT,
        identifier: FOLLOW_UP_IDENTIFIER,
        trigger: { type: 'once', dueAt },
      });
    }
  }
  return schedule;
}
