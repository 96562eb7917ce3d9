import {
  formatClockTime,
  formatDayHeading,
  formatTimeRelativeTo,
  formatUtcOffset,
} from './timeFormat';

const context = { today: '2027-01-09', uses24HourClock: false, getUtcOffsetMinutes: () => 0 };

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:05', false, '12:05 PM'],
  ['00:05', true, '00:05'],
  ['21:15', true, '21:15'],
])('formats %s with uses24HourClock %s as "%s"', (time, uses24HourClock, expected) => {
  expect(formatClockTime(`2027-01-09T${time}:00.000Z`, { ...context, uses24HourClock })).toBe(
    expected,
  );
});

test.each([
  ['2027-01-09T07:40:00.000Z', '7:40 AM'],
  ['2027-01-08T22:00:00.000Z', '10:00 PM yesterday'],
  ['2027-01-07T22:00:00.000Z', 'Jan 7, 10:00 PM'],
  ['2026-12-31T22:00:00.000Z', 'Dec 31, 2026, 10:00 PM'],
])('formats %s relative to today as "%s"', (timestamp, expected) => {
  expect(formatTimeRelativeTo(timestamp, context.today, context)).toBe(expected);
});

test('does not say "yesterday" relative to a past date', () => {
  expect(formatTimeRelativeTo('2027-01-04T22:00:00.000Z', '2027-01-05', context)).toBe(
    'Jan 4, 10:00 PM',
  );
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday, January 7'],
  ['2026-12-17', 'Thursday, December 17, 2026'],
])('formats the heading of %s as "%s"', (date, expected) => {
  expect(formatDayHeading(date, context.today)).toBe(expected);
});

test.each([
  [0, '+00:00'],
  [345, '+05:45'],
  [-210, '-03:30'],
])('formats an offset of %d minutes as %s', (minutes, expected) => {
  expect(formatUtcOffset(minutes)).toBe(expected);
});
