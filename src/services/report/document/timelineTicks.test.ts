import { buildDateTicks } from './timelineTicks';
import { buildChartGeometry } from '../../../domain/chartGeometry';
import { toTimeWindow } from '../../../domain/dateRange';

const BOUNDS = { left: 0, right: 100, top: 0, bottom: 100 };

function buildTicks(startDate: string, firstWeekday = 0) {
  const today = '2027-01-09';
  const context = { today, firstWeekday, uses24HourClock: false, getUtcOffsetMinutes: () => 540 };
  const dateRange = { startDate, endDate: today };
  const geometry = buildChartGeometry([], BOUNDS, toTimeWindow(dateRange, context));
  return buildDateTicks(geometry, dateRange, context);
}

test.each([
  ['day', '2027-01-07', ['Jan 7', 'Jan 8', 'Jan 9']],
  ['week', '2026-12-11', ['Dec 13', 'Dec 20', 'Dec 27', 'Jan 3']],
  ['month', '2026-10-01', ['Oct 1', 'Nov 1', 'Dec 1', 'Jan 1']],
])('labels each %s of a range from %s', (_step, startDate, expected) => {
  expect(buildTicks(startDate).map((tick) => tick.label)).toEqual(expected);
});

test("starts a week on the phone's first weekday", () => {
  expect(buildTicks('2026-12-11', 1)[0].label).toBe('Dec 14');
});

test('positions a tick at local midnight', () => {
  expect(buildTicks('2027-01-08')[1].position).toBeCloseTo(50);
});
