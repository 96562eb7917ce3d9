import { createWidgetSnapshot, getWidgetState } from './widgetSnapshot';

const READING = { takenAt: '2027-01-09T09:41:00.000Z', hPa: 1013.2 };

describe('createWidgetSnapshot', () => {
  test('derives the labels and times that the widget shows', () => {
    expect(createWidgetSnapshot(READING, 'falling', 'mmHg')).toEqual({
      hPa: 1013.2,
      trend: 'falling',
      takenAt: '2027-01-09T09:41:00.000Z',
      unit: 'mmHg',
      formattedValue: '760.0',
      trendLabel: 'Falling',
      takenAtMs: Date.parse('2027-01-09T09:41:00.000Z'),
      staleAtMs: Date.parse('2027-01-09T11:41:00.000Z'),
    });
  });
});

describe('getWidgetState', () => {
  test.each([
    ['2027-01-09T09:41:00.000Z', 'fresh'],
    ['2027-01-09T11:41:00.000Z', 'fresh'],
    ['2027-01-09T11:41:00.001Z', 'stale'],
  ])('at %s, a 09:41 reading is %s', (now, expectedState) => {
    const snapshot = createWidgetSnapshot(READING, 'steady', 'hPa');

    expect(getWidgetState(snapshot, now)).toBe(expectedState);
  });

  test('is empty without a snapshot', () => {
    expect(getWidgetState(null, READING.takenAt)).toBe('empty');
  });
});
