import { findDateRangeError, findEntryCountError, RANGE_PRESETS, resolveDateRange } from './report';

const [THIRTY_DAYS, NINETY_DAYS, SIX_MONTHS] = RANGE_PRESETS;

test.each([
  [THIRTY_DAYS, '2027-01-09', '2026-12-11'],
  [NINETY_DAYS, '2027-01-09', '2026-10-12'],
  [SIX_MONTHS, '2027-01-09', '2026-07-10'],
  [SIX_MONTHS, '2027-08-31', '2027-03-01'],
])('%j up to %s starts on %s', (preset, today, startDate) => {
  expect(resolveDateRange(preset, today)).toEqual({ startDate, endDate: today });
});

test.each([
  ['2029-01-01', 'reversedRange'],
  ['2028-12-31', null],
  ['2028-01-01', null],
  ['2027-12-31', 'tooManyDays'],
])('the error of a range from %s to 2028-12-31 is %s', (startDate, expected) => {
  expect(findDateRangeError({ startDate, endDate: '2028-12-31' })).toBe(expected);
});

test.each([
  [0, 'noEntries'],
  [1, null],
  [2000, null],
  [2001, 'tooManyEntries'],
])('the error of %d entries is %s', (entryCount, expected) => {
  expect(findEntryCountError(entryCount)).toBe(expected);
});
