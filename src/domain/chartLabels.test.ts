import { buildChartGeometry } from './chartGeometry';
import { buildPressureTicks, buildTimeTicks, describeChart } from './chartLabels';
import { createReading } from '../../test/fakes/records';

const readings = [
  createReading('2027-01-08T20:41Z', 1013.6),
  createReading('2027-01-09T02:41Z', 1011.5),
];
const geometry = buildChartGeometry(readings, { left: 0, right: 100, top: 0, bottom: 40 });

test.each([
  ['hPa', ['1011', '1012', '1013', '1014']],
  ['inHg', ['29.86', '29.88', '29.90', '29.92', '29.94']],
  ['mmHg', ['758', '759', '760']],
])('labels the pressure axis with round values in %s', (unit, expected) => {
  expect(buildPressureTicks(geometry, unit).map((tick) => tick.label)).toEqual(expected);
});

test.each([
  [0, false, ['10 PM', 'Sat', '2 AM']],
  [0, true, ['22:00', 'Sat', '02:00']],
  [345, false, ['4 AM', '6 AM', '8 AM']],
])(
  'labels local hours at offset %d with uses24HourClock %s',
  (offset, uses24HourClock, expected) => {
    const ticks = buildTimeTicks(geometry, 2, {
      uses24HourClock,
      getUtcOffsetMinutes: () => offset,
    });

    expect(ticks.map((tick) => tick.label)).toEqual(expected);
  },
);

test('describes a chart by its count, range and change', () => {
  expect(describeChart(readings, 'hPa')).toBe(
    'Pressure chart. 2 readings between 1011.5 hPa and 1013.6 hPa, −2.1 hPa over 6 h.',
  );
});
