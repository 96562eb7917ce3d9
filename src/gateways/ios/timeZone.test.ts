import { requireNativeModule } from 'expo';

import { getSystemUtcOffsetMinutes } from './timeZone';

jest.mock('expo', () => {
  const nativeModules = { SystemTimeZone: { getUtcOffsetMinutes: jest.fn(() => 345) } };
  return { requireNativeModule: (name) => nativeModules[name] };
});

test('returns the offset that iOS reports for the given instant', () => {
  const { getUtcOffsetMinutes } = requireNativeModule('SystemTimeZone');

  expect(getSystemUtcOffsetMinutes('2027-01-09T09:41:00.000Z')).toBe(345);
  expect(getUtcOffsetMinutes).toHaveBeenCalledWith(Date.UTC(2027, 0, 9, 9, 41));
});
