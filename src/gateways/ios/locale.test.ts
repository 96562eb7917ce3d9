import { getCalendars } from 'expo-localization';

import { createLocaleGateway } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const locale = createLocaleGateway(() => 0);

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('maps the one-based first weekday %d to %d', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(locale.getPreferences().firstWeekday).toBe(expected);
});

test('reads the 24-hour setting from the calendar', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(locale.getPreferences().uses24HourClock).toBe(true);
});
