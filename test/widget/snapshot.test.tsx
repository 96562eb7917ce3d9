import { screen } from '@testing-library/react-native';

import { createWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import {
  advanceTime,
  finishMeasurement,
  moveToBackground,
  moveToForeground,
  reopenApp,
  saveEntry,
  selectUnit,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

const SAMPLING_INTERVAL_MS = 600_000;
const EARLIER_READING = createReading(getTimeBeforeNow({ hours: 3 }), 1015);

test('writes the latest stored reading at launch', async () => {
  const { fakes } = await renderApp({ readings: [EARLIER_READING] });

  expect(fakes.widget.snapshot).toMatchObject({ hPa: 1015, takenAt: EARLIER_READING.takenAt });
});

test('writes a new reading with its trend', async () => {
  const { fakes } = await renderApp({ readings: [EARLIER_READING] });

  await finishMeasurement();

  expect(fakes.widget.snapshot).toMatchObject({ hPa: 1013.2, trend: 'falling', takenAt: NOW });
});

test('does not rewrite an unchanged snapshot', async () => {
  const { fakes } = await renderApp({ readings: [createReading(NOW, 1011.5)] });

  await saveEntry({ mood: 3 });
  await reopenApp(fakes);

  expect(fakes.widget.writeCount).toBe(1);
});

test('clears an outdated snapshot at launch when no reading is stored', async () => {
  const { fakes } = await renderApp({
    configureFakes: ({ widget }) => {
      widget.snapshot = createWidgetSnapshot(EARLIER_READING, 'unknown', 'hPa');
    },
  });

  expect(fakes.widget.snapshot).toBeNull();
});

test('ignores a reading later than the current time', async () => {
  const { fakes } = await renderApp({
    readings: [EARLIER_READING, createReading('2027-01-10T09:00Z', 990)],
  });

  expect(fakes.widget.snapshot).toMatchObject({ hPa: 1015 });
});

describe('a failed write', () => {
  function configureFakes({ widget }) {
    widget.shouldFailWrites = true;
  }

  test('leaves Now showing the new reading and no error', async () => {
    await renderApp({ configureFakes });

    await finishMeasurement();

    expect(screen.getByText('1013.2 hPa')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('does not block a unit change', async () => {
    await renderApp({ configureFakes });
    await finishMeasurement();

    await selectUnit('inHg');

    expect(screen.getByText('29.92 inHg')).toBeOnTheScreen();
  });

  test('is replaced at the next reading', async () => {
    const { fakes } = await renderApp({ configureFakes });
    await finishMeasurement();
    fakes.widget.shouldFailWrites = false;
    fakes.pressureSource.samplesHPa = [1012.9];

    await advanceTime(SAMPLING_INTERVAL_MS);

    expect(fakes.widget.snapshot).toMatchObject({ hPa: 1012.9 });
  });

  test('is retried on return to the app when no reading is due', async () => {
    const { fakes } = await renderApp({ readings: [createReading(NOW, 1011.5)], configureFakes });
    await moveToBackground(fakes);
    fakes.widget.shouldFailWrites = false;

    await moveToForeground(fakes);

    expect(fakes.widget.snapshot).toMatchObject({ hPa: 1011.5 });
  });
});
