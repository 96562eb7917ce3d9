import { buildChartGeometry } from './chartGeometry';
import { createReading } from '../../test/fakes/records';

const BOUNDS = { left: 0, right: 100, top: 0, bottom: 40 };

function buildGeometry(hPaByTime, window?) {
  const readings = Object.entries(hPaByTime).map(([time, hPa]) =>
    createReading(`2027-01-09T${time}Z`, hPa),
  );
  return buildChartGeometry(readings, BOUNDS, window);
}

test('positions readings by time, not by index', () => {
  const { points } = buildGeometry({ '04:00': 1010, '05:00': 1011, '08:00': 1012 });

  expect(points.map((point) => point.x)).toEqual([0, 25, 100]);
});

test('uses a given window as the horizontal axis', () => {
  const window = { start: '2027-01-09T00:00:00.000Z', end: '2027-01-09T10:00:00.000Z' };

  const { points } = buildGeometry({ '04:00': 1010, '05:00': 1011 }, window);

  expect(points.map((point) => point.x)).toEqual([40, 50]);
});

test('keeps the vertical range at 4 hPa for a small change', () => {
  expect(buildGeometry({ '04:00': 1013, '05:00': 1013.1 }).solidPath).toBe('M0.0 20.5L100.0 19.5');
});

test('uses the full height for a change of more than 4 hPa', () => {
  expect(buildGeometry({ '04:00': 1000, '05:00': 1010 }).solidPath).toBe('M0.0 40.0L100.0 0.0');
});

test('draws equal values as a centered flat line', () => {
  expect(buildGeometry({ '04:00': 1013, '05:00': 1013 }).solidPath).toBe('M0.0 20.0L100.0 20.0');
});

test('draws a gap of over an hour as a dotted segment', () => {
  expect(buildGeometry({ '04:00': 1013, '05:01': 1013 })).toMatchObject({
    solidPath: '',
    dottedPath: 'M0.0 20.0L100.0 20.0',
  });
});

test('puts a single reading at the right edge', () => {
  expect(buildGeometry({ '04:00': 1013 }).points).toMatchObject([{ x: 100, y: 20 }]);
});
