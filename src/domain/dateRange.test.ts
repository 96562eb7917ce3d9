import { countDays, describeDateRange, splitDateRange, toTimeWindow } from './dateRange';
import { FakeLocaleGateway } from '../../test/fakes/FakeLocaleGateway';
import { readTimeContext } from '../services/timeService';

test.each([
  ['2027-01-09', '2027-01-09', 1],
  ['2027-01-10', '2027-01-09', 0],
  ['2028-01-01', '2028-12-31', 366],
])('counts the days from %s to %s as %d', (startDate, endDate, expected) => {
  expect(countDays({ startDate, endDate })).toBe(expected);
});

test('splits a range without a gap or an overlap', () => {
  expect(splitDateRange({ startDate: '2026-12-30', endDate: '2027-01-03' }, 2)).toEqual([
    { startDate: '2026-12-30', endDate: '2026-12-31' },
    { startDate: '2027-01-01', endDate: '2027-01-02' },
    { startDate: '2027-01-03', endDate: '2027-01-03' },
  ]);
});

test.each([
  ['Asia/Kolkata', '2027-01-09', '2027-01-08T18:30:00.000Z', '2027-01-09T18:29:59.999Z'],
  ['America/New_York', '2026-11-01', '2026-11-01T04:00:00.000Z', '2026-11-02T04:59:59.999Z'],
  ['Pacific/Auckland', '2026-09-27', '2026-09-26T12:00:00.000Z', '2026-09-27T10:59:59.999Z'],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z', '2026-09-07T02:59:59.999Z'],
  ['Africa/Cairo', '2026-04-24', '2026-04-23T22:00:00.000Z', '2026-04-24T20:59:59.999Z'],
])('in %s, %s lasts from %s to %s', (timeZone, date, start, end) => {
  const locale = new FakeLocaleGateway();
  locale.setTimeZone(timeZone);

  const window = toTimeWindow({ startDate: date, endDate: date }, readTimeContext(locale));

  expect(window).toEqual({ start, end });
});

test.each([
  ['2026-12-11', '2027-01-09', 'Dec 11, 2026 – Jan 9, 2027'],
  ['2027-01-09', '2027-01-09', 'Jan 9, 2027'],
])('describes %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(describeDateRange({ startDate, endDate })).toBe(expected);
});
