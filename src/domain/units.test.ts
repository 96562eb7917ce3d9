import { formatPressure, formatPressureChange } from './units';

test.each([
  [981, 'hPa', '981.0 hPa'],
  [1013.2, 'mb', '1013.2 mb'],
  [1013.2, 'inHg', '29.92 inHg'],
  [1013.2, 'mmHg', '760.0 mmHg'],
])('formats %d hPa in %s as "%s"', (hPa, unit, expected) => {
  expect(formatPressure(hPa, unit)).toBe(expected);
});

test.each([
  [0.8, 'hPa', '+0.8 hPa'],
  [-2.1, 'hPa', '−2.1 hPa'],
  [0, 'hPa', '0.0 hPa'],
  [-0.1, 'inHg', '0.00 inHg'],
  [-0.2, 'inHg', '−0.01 inHg'],
])('formats a change of %d hPa in %s as "%s"', (changeHPa, unit, expected) => {
  expect(formatPressureChange(changeHPa, unit)).toBe(expected);
});
