import { listWeeks, listYears, selectDefaultDate, shiftLocalMonth } from './calendar';

describe('listWeeks', () => {
  test.each([
    { month: '2026-12', firstWeekday: 0, columnIndex: 2 },
    { month: '2026-12', firstWeekday: 1, columnIndex: 1 },
    { month: '2026-12', firstWeekday: 6, columnIndex: 3 },
    { month: '2026-11', firstWeekday: 0, columnIndex: 0 },
    { month: '2026-11', firstWeekday: 1, columnIndex: 6 },
  ])(
    'starts $month in column $columnIndex when firstWeekday is $firstWeekday',
    ({ month, firstWeekday, columnIndex }) => {
      expect(listWeeks(month, firstWeekday)[0].indexOf(`${month}-01`)).toBe(columnIndex);
    },
  );

  test.each([
    ['2026-02', 4],
    ['2026-12', 5],
    ['2027-01', 6],
  ])('divides %s into %i rows of seven cells', (month, rowCount) => {
    expect(listWeeks(month, 0).map((week) => week.length)).toEqual(Array(rowCount).fill(7));
  });

  test.each([
    ['2027-02', '2027-02-28'],
    ['2028-02', '2028-02-29'],
    ['2026-12', '2026-12-31'],
  ])('ends %s on %s', (month, lastDate) => {
    expect(listWeeks(month, 0).flat().findLast(Boolean)).toBe(lastDate);
  });
});

test.each([
  ['2027-01', -1, '2026-12'],
  ['2026-12', 1, '2027-01'],
])('shifts %s by %i to %s', (month, monthCount, expectedMonth) => {
  expect(shiftLocalMonth(month, monthCount)).toBe(expectedMonth);
});

test('lists distinct years, newest first', () => {
  expect(listYears(['2019-03', '2027-01', '2019-11'])).toEqual(['2027', '2019']);
});

describe('selectDefaultDate', () => {
  const TODAY = '2027-01-09';

  test('returns the latest date that has an entry', () => {
    const moodsByDate = new Map([
      ['2027-01-02', [3]],
      ['2027-01-05', [null]],
    ]);

    expect(selectDefaultDate('2027-01', moodsByDate, TODAY)).toBe('2027-01-05');
  });

  test('returns today for an empty current month', () => {
    expect(selectDefaultDate('2027-01', new Map(), TODAY)).toBe(TODAY);
  });

  test('returns the first date of any other empty month', () => {
    expect(selectDefaultDate('2026-12', new Map(), TODAY)).toBe('2026-12-01');
  });
});
