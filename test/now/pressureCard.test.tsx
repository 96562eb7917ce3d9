import { screen } from '@testing-library/react-native';

import { PALETTES } from '../../src/constants/colors';
import {
  advanceTime,
  finishMeasurement,
  moveToBackground,
  moveToForeground,
  pressButton,
  saveEntry,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

const MEASUREMENT_TIMEOUT_MS = 15_000;

function renderWithSensor(sensor) {
  return renderApp({ configureFakes: (fakes) => Object.assign(fakes.pressureSource, sensor) });
}

describe('the reading', () => {
  test('shows a whole number with one decimal', async () => {
    await renderApp({ readings: [createReading(NOW, 981)] });

    expect(screen.getByText('981.0 hPa')).toBeOnTheScreen();
  });

  test('is Falling for exactly −1.0 hPa in three hours', async () => {
    await renderApp({
      readings: [createReading(getTimeBeforeNow({ hours: 3 }), 1024.1), createReading(NOW, 1023.1)],
    });

    expect(screen.getByText('Falling')).toBeOnTheScreen();
  });

  test('takes its trend from elapsed time across a clock change', async () => {
    const now = '2026-11-01T02:30-05:00';
    await renderApp({
      now,
      timeZone: 'America/New_York',
      readings: [createReading('2026-11-01T00:30-04:00', 1013), createReading(now, 1011.5)],
    });

    expect(screen.getByText('Falling')).toBeOnTheScreen();
  });

  test('shows the change since last night although there is no trend', async () => {
    const now = '2027-01-09T07:30Z';
    await renderApp({
      now,
      readings: [createReading('2027-01-08T22:00Z', 1015), createReading(now, 1012.6)],
    });

    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
    expect(screen.getByText('−2.4 hPa since 10:00 PM yesterday')).toBeOnTheScreen();
  });

  test('says when to return for a trend if there is no comparison reading', async () => {
    await renderApp({ readings: [createReading(NOW, 1013)] });

    expect(screen.getByText(/between 12:11 PM and 1:11 PM to see a trend/)).toBeOnTheScreen();
  });

  test('has a chart of the last 48 hours, including the first instant', async () => {
    await renderApp({
      readings: [
        createReading(getTimeBeforeNow({ hours: 48, minutes: 1 }), 990),
        createReading(getTimeBeforeNow({ hours: 48 }), 1010),
        createReading(NOW, 1013),
      ],
    });

    expect(
      screen.getByRole('img', { name: /2 readings .* \+3.0 hPa over 48 h/ }),
    ).toBeOnTheScreen();
  });

  test('follows the 24-hour setting', async () => {
    const now = '2027-01-09T00:05Z';
    await renderApp({
      now,
      readings: [createReading(now, 1013)],
      configureFakes: (fakes) => (fakes.locale.uses24HourClock = true),
    });

    expect(screen.getByText('00:05')).toBeOnTheScreen();
  });

  test('is dimmed and keeps its time while the next one is measured', async () => {
    await renderApp({ readings: [createReading(getTimeBeforeNow({ hours: 11 }), 1020)] });

    expect(screen.getByText('Reading pressure…')).toBeOnTheScreen();
    expect(screen.getByText('1020.0 hPa')).toHaveStyle({ color: PALETTES.dark.secondaryText });
    expect(screen.getByText('Last read 10:41 PM yesterday')).toBeOnTheScreen();
  });
});

describe.each([
  ['No pressure sensor', { samplesHPa: null }],
  ['Sensor access is off', { isPermissionGranted: false }],
  ['No response', { samplesHPa: [] }],
  ['Out of range', { samplesHPa: [773.5] }],
])('the state "%s"', (title, sensor) => {
  async function renderState() {
    const app = await renderWithSensor(sensor);
    await advanceTime(MEASUREMENT_TIMEOUT_MS);
    return app;
  }

  test('shows its notice', async () => {
    await renderState();

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('holds no sensor subscription', async () => {
    const { fakes } = await renderState();

    expect(fakes.pressureSource.activeSubscriptionCount).toBe(0);
  });

  test('allows saving without a pressure', async () => {
    const { sqlite } = await renderState();

    await saveEntry({ condition: 2 });

    expect(sqlite.selectRows('SELECT condition, pressureHPa FROM entries')).toEqual([
      { condition: 2, pressureHPa: null },
    ]);
  });
});

test('keeps measuring until the 15-second timeout', async () => {
  await renderWithSensor({ samplesHPa: [] });

  await advanceTime(MEASUREMENT_TIMEOUT_MS - 1);

  expect(screen.getByText('Reading pressure…')).toBeOnTheScreen();
});

test('measures again on Try again', async () => {
  const { fakes } = await renderWithSensor({ samplesHPa: [] });
  await advanceTime(MEASUREMENT_TIMEOUT_MS);
  fakes.pressureSource.samplesHPa = [1009.9];

  await pressButton('Try again');
  await finishMeasurement();

  expect(screen.getByText('1009.9 hPa')).toBeOnTheScreen();
});

test('names the valid range and what falls below it', async () => {
  await renderWithSensor({ samplesHPa: [773.5] });

  await advanceTime(MEASUREMENT_TIMEOUT_MS);

  expect(screen.getByText(/800–1100 hPa. High places and flights fall below/)).toBeOnTheScreen();
});

test('opens system settings from the denied state', async () => {
  const { fakes } = await renderWithSensor({ isPermissionGranted: false });

  await pressButton('Open Settings');

  expect(fakes.links.systemSettingsOpenCount).toBe(1);
});

test('measures on return once the permission is granted', async () => {
  const { fakes } = await renderWithSensor({ isPermissionGranted: false });
  await moveToBackground(fakes);
  fakes.pressureSource.isPermissionGranted = true;

  await moveToForeground(fakes);
  await finishMeasurement();

  expect(screen.getByText('1013.2 hPa')).toBeOnTheScreen();
});

test.each([/Only while the app is open/, /three floors .* about 1 hPa/, /sea level/])(
  'explains %s behind the info button',
  async (explanation) => {
    await renderApp();

    await pressButton('About these readings');

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  },
);
