import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  finishMeasurement,
  moveToBackground,
  moveToForeground,
  reopenApp,
  runAction,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

const MINUTE_MS = 60_000;

function selectReadings(sqlite) {
  return sqlite.selectRows('SELECT takenAt, hPa FROM readings ORDER BY takenAt');
}

describe('a measurement', () => {
  test('stores the median of five samples with its start time', async () => {
    const { fakes, sqlite } = await renderApp();
    fakes.pressureSource.samplesHPa = [1013.1, 1013.2, 913, 1013.2, 1013.3];

    await finishMeasurement();

    expect(selectReadings(sqlite)).toEqual([{ takenAt: NOW, hPa: 1013.2 }]);
  });

  test('does not count a sample that is out of range', async () => {
    const { fakes, sqlite } = await renderApp();
    fakes.pressureSource.samplesHPa = [-10, 1001, 1002, 1003, 1004, 1005];

    await advanceTime(6000);

    expect(selectReadings(sqlite)).toMatchObject([{ hPa: 1003 }]);
  });

  test('stores nothing if the app is left first', async () => {
    const { fakes, sqlite } = await renderApp();
    await advanceTime(4000);

    await moveToBackground(fakes);
    await advanceTime(MINUTE_MS);

    expect(selectReadings(sqlite)).toEqual([]);
  });

  test('stores nothing if only four samples arrive before the timeout', async () => {
    const { fakes, sqlite } = await renderApp();
    await advanceTime(4000);

    fakes.pressureSource.samplesHPa = [];
    await advanceTime(11_000);

    expect(selectReadings(sqlite)).toEqual([]);
  });

  test('continues behind a system prompt', async () => {
    const { fakes, sqlite } = await renderApp();

    await runAction(() => fakes.lifecycle.setState('inactive'));
    await finishMeasurement();

    expect(selectReadings(sqlite)).toHaveLength(1);
  });
});

describe('the schedule', () => {
  test('takes a reading every 10 minutes in the foreground', async () => {
    const { sqlite } = await renderApp();

    await advanceTime(21 * MINUTE_MS);

    expect(selectReadings(sqlite).map((reading) => reading.takenAt)).toEqual([
      NOW,
      '2027-01-09T09:51:00.000Z',
      '2027-01-09T10:01:00.000Z',
    ]);
  });

  test('takes no reading in the background', async () => {
    const { fakes, sqlite } = await renderApp();
    await finishMeasurement();

    await moveToBackground(fakes);
    await advanceTime(60 * MINUTE_MS);

    expect(selectReadings(sqlite)).toHaveLength(1);
  });

  test.each([
    [4, 1],
    [5, 2],
  ])(
    'after a return %d minutes after the last reading, the count is %d',
    async (minutes, expectedCount) => {
      const { fakes, sqlite } = await renderApp({ readings: [createReading(NOW, 1013)] });
      await moveToBackground(fakes);
      await advanceTime(minutes * MINUTE_MS);

      await moveToForeground(fakes);
      await finishMeasurement();

      expect(selectReadings(sqlite)).toHaveLength(expectedCount);
    },
  );

  test('stores and shows a new reading after the clock is set back a day', async () => {
    await renderApp({ now: getTimeBeforeNow({ hours: 24 }), readings: [createReading(NOW, 990)] });

    await finishMeasurement();

    expect(screen.getByText('1013.2 hPa')).toBeOnTheScreen();
  });
});

describe('repeated foreground and background changes', () => {
  async function cycleLifecycle(fakes, cycleCount) {
    for (let cycle = 0; cycle < cycleCount; cycle += 1) {
      await reopenApp(fakes);
    }
    await advanceTime(1000);
  }

  /** Jest counts pending microtasks as timers, so they run first. */
  function countTimers() {
    jest.runAllTicks();
    return jest.getTimerCount();
  }

  test('leave one sensor subscription', async () => {
    const { fakes } = await renderApp();

    await cycleLifecycle(fakes, 20);

    expect(fakes.pressureSource.activeSubscriptionCount).toBe(1);
  });

  test('add no timer', async () => {
    const { fakes } = await renderApp();
    await cycleLifecycle(fakes, 1);
    const initialTimerCount = countTimers();

    await cycleLifecycle(fakes, 20);

    expect(countTimers()).toBe(initialTimerCount);
  });

  test('leave no timer running in the background', async () => {
    const { fakes } = await renderApp();
    await cycleLifecycle(fakes, 20);

    await moveToBackground(fakes);

    expect(countTimers()).toBe(0);
  });
});
