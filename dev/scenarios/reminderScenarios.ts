import { createDefaultLog, type Scenario, type ScenarioMap } from './scenario';
import { MINUTES_PER_HOUR } from '../../src/domain/time';
import type { FakeNotificationGateway } from '../../test/fakes/FakeNotificationGateway';

function createReminderScenario(
  dailyHours: number[],
  overrides: Partial<FakeNotificationGateway> = {},
): Scenario {
  return {
    createData: (now) => ({
      ...createDefaultLog(now),
      settings: {
        dailyRemindersEnabled: true,
        dailyReminderMinutes: dailyHours.map((hour) => hour * MINUTES_PER_HOUR),
        followUpEnabled: true,
      },
    }),
    configureFakes: ({ notifications }) =>
      Object.assign(notifications, { permission: 'granted' }, overrides),
  };
}

export const reminderScenarios: ScenarioMap = {
  'reminders-on': createReminderScenario([8, 11, 19.5]),
  'reminders-five-times': createReminderScenario([7.25, 10, 12.75, 19.5, 22.5]),
  'reminders-revoked': createReminderScenario([8, 11], { permission: 'denied' }),
  'reminders-failure': createReminderScenario([8, 11], { shouldFail: true }),
};
