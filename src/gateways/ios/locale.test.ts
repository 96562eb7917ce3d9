import { requireNativeModule } from 'expo';
import { getCalendars } from 'expo-localization';

import { iosLocaleGateway } from './locale';

jest.mock('expo', () => {
  const nativeModules = { SystemTimeZone: { getUtcOffsetMinutes: jest.fn() } };
  return { requireNativeModule: (name) => nativeModules[name] };
});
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

test('takes the UTC offset from iOS instead of from Date', () => {
  const { getUtcOffsetMinutes } = requireNativeModule('SystemTimeZone');
  getUtcOffsetMinutes.mockReturnValue(345);

  expect(iosLocaleGateway.getUtcOffsetMinutes('2027-01-09T09:41:00.000Z')).toBe(345);
  expect(getUtcOffsetMinutes).toHaveBeenCalledWith(Date.UTC(2027, 0, 9, 9, 41));
});
