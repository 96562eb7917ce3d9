import { getMinuteOfDay } from './time';

test.each([
  ['2027-01-09T00:00:59.000Z', 0, 0],
  ['2027-01-09T23:00:00.000Z', 330, 4 * 60 + 30],
  ['2027-01-09T02:15:00.000Z', -300, 21 * 60 + 15],
])('%s at an offset of %i minutes is minute %i', (timestamp, utcOffsetMinutes, expected) => {
  expect(getMinuteOfDay(timestamp, utcOffsetMinutes)).toBe(expected);
});
