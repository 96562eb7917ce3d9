import { getCalendars } from 'expo-localization';

import { iosLocaleGateway } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('maps the one-based first weekday %d to %d', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(iosLocaleGateway.getPreferences().firstWeekday).toBe(expected);
});

test('reads the 24-hour setting from the calendar', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  expect(iosLocaleGateway.getPreferences().uses24HourClock).toBe(true);
});
