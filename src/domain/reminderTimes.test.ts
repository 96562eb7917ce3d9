import {
  countDailyTrends,
  findTrendPairs,
  getDayPeriod,
  normalizeReminderTimes,
  suggestReminderTime,
  toReferenceTimestamp,
} from './reminderTimes';
import { classifyPressureTrend } from './trend';

function parseTime(text: string) {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * 60 + minutes;
}

test.each([
  ['00:00', 'night'],
  ['07:00', 'night'],
  ['07:01', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['16:59', 'afternoon'],
  ['17:00', 'evening'],
  ['21:59', 'evening'],
  ['22:00', 'night'],
])('%s is in the %s', (time, expected) => {
  expect(getDayPeriod(parseTime(time))).toBe(expected);
});

test('normalizes times to distinct values in numeric order', () => {
  expect(normalizeReminderTimes([1200, 540, 90, 540])).toEqual([90, 540, 1200]);
});

test.each([
  [[], '09:00'],
  [['08:30'], '11:30'],
  [['20:00'], '17:00'],
  [['09:00', '21:00'], '12:00'],
  [['01:00', '23:30'], '09:00'],
  [['09:00', '12:00', '15:00', '18:00'], '21:00'],
  [['09:00', '12:00', '15:00', '23:00'], '18:00'],
])('suggests for %j the time %s', (times, expected) => {
  expect(suggestReminderTime(times.map(parseTime))).toBe(parseTime(expected));
});

test.each([149, 150, 180, 210, 211])(
  'pairs times %i minutes apart only if their readings give a trend',
  (intervalMinutes) => {
    const times = [540, 540 + intervalMinutes];
    const [earlier, later] = times.map((time) => ({
      takenAt: toReferenceTimestamp(time),
      hPa: 1013,
    }));
    const expectedPairs = classifyPressureTrend(later, earlier) === 'unknown' ? [] : [times];

    expect(findTrendPairs(times)).toEqual(expectedPairs);
  },
);

test('counts one trend for a time that pairs with two earlier ones', () => {
  expect(countDailyTrends(['09:00', '09:15', '12:00'].map(parseTime))).toBe(1);
});
