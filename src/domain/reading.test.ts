import {
  calculateMedianHPa,
  isPressureInRange,
  isReadingAttachable,
  isReadingDue,
} from './reading';
import { createReading } from '../../test/fakes/records';

const reading = createReading('2027-01-09T09:00Z', 1013);

test.each([
  [799.9, false],
  [800, true],
  [1100, true],
  [1100.1, false],
  [-10, false],
  [NaN, false],
])('isPressureInRange(%d) is %s', (hPa, expected) => {
  expect(isPressureInRange(hPa)).toBe(expected);
});

test('rounds the median to 0.1 hPa', () => {
  expect(calculateMedianHPa([1014.431, 1017.869, 1017.88, 1017.891, 1017.902])).toBe(1017.9);
});

test.each([
  ['2027-01-09T09:04:59.999Z', false],
  ['2027-01-09T09:05:00.000Z', true],
])('after a 09:00 reading, isReadingDue at %s is %s', (now, expected) => {
  expect(isReadingDue(reading, now)).toBe(expected);
});

test.each([
  ['2027-01-09T09:00:00.000Z', true],
  ['2027-01-09T09:15:00.000Z', true],
  ['2027-01-09T09:15:00.001Z', false],
])('for a 09:00 reading, isReadingAttachable at %s is %s', (createdAt, expected) => {
  expect(isReadingAttachable(reading, createdAt)).toBe(expected);
});
