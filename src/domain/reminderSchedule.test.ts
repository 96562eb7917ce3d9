import {
  buildReminderSchedule,
  REMINDER_IDENTIFIERS,
  type ReminderSettings,
} from './reminderSchedule';
import { toTimestamp } from './time';

function parseTime(time: string) {
  return toTimestamp(`2027-01-09T${time}Z`);
}

function buildSchedule(savedAt: string, overrides: Partial<ReminderSettings> = {}, now = savedAt) {
  const settings = {
    dailyRemindersEnabled: true,
    dailyReminderMinutes: [],
    followUpEnabled: true,
    lastEntrySavedAt: parseTime(savedAt),
    ...overrides,
  };
  return buildReminderSchedule(settings, parseTime(now), () => 0);
}

function hasFollowUp(schedule: ReturnType<typeof buildSchedule>) {
  return schedule.some(({ trigger }) => trigger.type === 'once');
}

test('uses each identifier once in a full schedule', () => {
  const schedule = buildSchedule('09:00', { dailyReminderMinutes: [60, 120, 180, 240, 300] });

  expect(schedule.map(({ identifier }) => identifier)).toEqual(REMINDER_IDENTIFIERS);
});

test.each([{ followUpEnabled: false }, { lastEntrySavedAt: null }])(
  'has no follow-up with %j',
  (overrides) => {
    expect(buildSchedule('09:00', overrides)).toEqual([]);
  },
);

test.each([
  ['04:00', false],
  ['04:01', true],
  ['18:59:59', true],
  ['19:00', false],
  ['23:30', false],
])('a save at %s has a follow-up: %s', (savedAt, expected) => {
  expect(hasFollowUp(buildSchedule(savedAt))).toBe(expected);
});

test.each([
  ['08:29', true],
  ['08:30', false],
  ['09:00', false],
  ['09:30', false],
  ['09:31', true],
])('with a daily reminder at 12:00, a save at %s has a follow-up: %s', (savedAt, expected) => {
  expect(hasFollowUp(buildSchedule(savedAt, { dailyReminderMinutes: [720] }))).toBe(expected);
});

test('ignores daily times that are switched off', () => {
  const schedule = buildSchedule('09:00', {
    dailyRemindersEnabled: false,
    dailyReminderMinutes: [720],
  });

  expect(schedule).toMatchObject([{ trigger: { type: 'once', dueAt: parseTime('12:00') } }]);
});

test.each([
  ['11:59:00', true],
  ['11:59:01', false],
  ['15:00:00', false],
])('a follow-up due at 12:00 is pending at %s: %s', (now, expected) => {
  expect(hasFollowUp(buildSchedule('09:00', {}, now))).toBe(expected);
});
