import { range } from 'd3-array';

import { QUIET_LINES, selectQuietLine } from './quietLines';

test('has 20 distinct lines', () => {
  expect(new Set(QUIET_LINES).size).toBe(20);
});

test('mentions no health, cause or weather', () => {
  expect(QUIET_LINES.join(' ')).not.toMatch(
    /health|pain|ache|feel|better|because|weather|pressure|storm|rain|tomorrow/i,
  );
});

test.each([0, 7, 19])('after line %d, can select every line except that one', (previousIndex) => {
  const selectedIndexes = range(0, 1, 0.01).map(
    (fraction) => selectQuietLine(previousIndex, fraction).index,
  );

  expect([...new Set(selectedIndexes)]).toEqual(
    range(20).filter((index) => index !== previousIndex),
  );
});
