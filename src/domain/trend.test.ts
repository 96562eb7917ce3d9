import { addMinutes } from './time';
import { classifyPressureTrend, selectComparisonReading } from './trend';

function createPoint(ageMinutes, hPa = 1013) {
  return { takenAt: addMinutes('2027-01-09T12:00:00.000Z', -ageMinutes), hPa };
}

describe('classifyPressureTrend', () => {
  test.each([
    [1013, 1014, 'rising'],
    [1013, 1013.9, 'steady'],
    [1013, 1013, 'steady'],
    [1027.8, 1026.9, 'steady'],
    [1013, 1012, 'falling'],
    [1024.1, 1023.1, 'falling'],
  ])('%d hPa to %d hPa in 3 hours is %s', (earlierHPa, laterHPa, expected) => {
    expect(classifyPressureTrend(createPoint(0, laterHPa), createPoint(180, earlierHPa))).toBe(
      expected,
    );
  });

  test.each([
    [149, 'unknown'],
    [150, 'steady'],
    [210, 'steady'],
    [211, 'unknown'],
  ])('an equal reading %d minutes earlier gives %s', (ageMinutes, expected) => {
    expect(classifyPressureTrend(createPoint(0), createPoint(ageMinutes))).toBe(expected);
  });

  test('is unknown without a comparison reading', () => {
    expect(classifyPressureTrend(createPoint(0), null)).toBe('unknown');
  });
});

describe('selectComparisonReading', () => {
  test.each([
    [[200, 170, 60], 170],
    [[190, 170], 190],
    [[30], 30],
    [[2880, 29], 2880],
  ])('of readings %j minutes old, selects the one %d minutes old', (ages, expectedAge) => {
    const candidates = ages.map((ageMinutes) => createPoint(ageMinutes));

    expect(selectComparisonReading(createPoint(0), candidates)).toEqual(createPoint(expectedAge));
  });

  test('ignores readings under 30 minutes or over 48 hours old', () => {
    expect(
      selectComparisonReading(createPoint(0), [createPoint(2881), createPoint(29)]),
    ).toBeNull();
  });
});
