import { screen } from '@testing-library/react-native';

import { toReferenceTimestamp } from '../../src/domain/reminderTimes';
import type { Settings } from '../../src/domain/settings';
import { toWallClock } from '../../src/domain/time';
import { enterText, openTab, pressButton } from '../actions';
import type { DeviceOptions } from '../createDevice';
import type { Fakes } from '../fakes/createFakes';
import { renderApp } from '../renderApp';

function formatUtcTime(timestamp: string) {
  return toWallClock(timestamp, 0).format('HH:mm');
}

export function createDailySettings(hours: number[]) {
  return { dailyRemindersEnabled: true, dailyReminderMinutes: hours.map((hour) => hour * 60) };
}

export function renderAppWithPermission(settings: Partial<Settings>, options?: DeviceOptions) {
  return renderApp({
    ...options,
    settings,
    configureFakes: ({ notifications }) => {
      notifications.permission = 'granted';
    },
  });
}

export async function openReminders() {
  await openTab('Settings');
  await pressButton(/^Reminders/);
}

/** `time` has the format HH:mm. */
export function pickReminderTime(rowNumber: number, time: string) {
  return enterText(`Reminder ${rowNumber}`, `2000-01-01T${time}Z`);
}

/** Returns the time of each row as HH:mm, from top to bottom. */
export function getRowTimes() {
  return screen.queryAllByLabelText(/^Reminder \d/).map(({ props }) => formatUtcTime(props.value));
}

/** Returns "daily HH:mm" or "once HH:mm" for each pending notification. The latter is in UTC. */
export function getPendingReminders({ notifications }: Fakes) {
  return [...notifications.pendingNotifications.values()]
    .map(({ trigger }) =>
      trigger.type === 'daily'
        ? `daily ${formatUtcTime(toReferenceTimestamp(trigger.minuteOfDay))}`
        : `once ${formatUtcTime(trigger.dueAt)}`,
    )
    .sort();
}
