import { formatMovement, summarizeMovement } from './movement';
import { addMinutes } from './time';

const START = '2027-01-09T03:00:00.000Z';

function summarizeSpan(spanMinutes) {
  return summarizeMovement([
    { takenAt: START, hPa: 1013.6 },
    { takenAt: addMinutes(START, spanMinutes), hPa: 1011.5 },
  ]);
}

test.each([
  [5, '5 min'],
  [59.4, '59 min'],
  [59.6, '1 h'],
  [74, '1 h'],
  [75, '1.5 h'],
  [344, '5.5 h'],
  [345, '6 h'],
])('shows a span of %d minutes as %s', (spanMinutes, expected) => {
  expect(formatMovement(summarizeSpan(spanMinutes), 'hPa')).toBe(`−2.1 hPa over ${expected}`);
});

test.each([
  [344, true],
  [345, false],
  [360, false],
])('isPartial for a span of %d minutes is %s', (spanMinutes, expected) => {
  expect(summarizeSpan(spanMinutes).isPartial).toBe(expected);
});

test('reports one reading as partial and without a change', () => {
  expect(summarizeMovement([{ takenAt: START, hPa: 1013 }])).toMatchObject({
    changeHPa: null,
    isPartial: true,
  });
});

test('does not report an empty window as partial', () => {
  expect(summarizeMovement([]).isPartial).toBe(false);
});
