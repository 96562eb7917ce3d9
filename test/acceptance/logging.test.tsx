import { screen, within } from '@testing-library/react-native';

import {
  finishMeasurement,
  getHistoryRows,
  openEntryDetail,
  openTab,
  pressButton,
  saveEntry,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

describe('a fresh install', () => {
  test('shows a pressure in hPa without a trend', async () => {
    await renderApp();

    await finishMeasurement();

    expect(screen.getByText('1013.2 hPa')).toBeOnTheScreen();
    expect(screen.getByText('Not enough data')).toBeOnTheScreen();
  });

  test('shows the empty state in History', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getByText('No entries yet. Log from the Now tab.')).toBeOnTheScreen();
  });
});

test('disables Save and stores nothing while nothing is selected', async () => {
  const { sqlite } = await renderApp();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(sqlite.selectRows('SELECT id FROM entries')).toEqual([]);
});

test('shows a quiet line after saving', async () => {
  await renderApp();

  await saveEntry({ mood: 4, tags: ['Headache'], note: 'busy day' });

  expect(screen.getByRole('status')).toBeOnTheScreen();
});

test('lists a saved entry in History with its values and the pressure at save', async () => {
  await renderApp();
  await finishMeasurement();

  await saveEntry({ mood: 4, tags: ['Headache'], note: 'busy day' });
  await openTab('History');

  const rows = getHistoryRows();
  expect(rows).toHaveLength(1);
  for (const text of ['Good', 'Jan 9, 9:41 AM', 'Headache', 'busy day', '1013.2 hPa']) {
    expect(within(rows[0]).getByText(text)).toBeOnTheScreen();
  }
});

test('shows Falling for 1013.0 hPa three hours ago and 1011.5 hPa now', async () => {
  await renderApp({
    readings: [createReading(getTimeBeforeNow({ hours: 3 }), 1013), createReading(NOW, 1011.5)],
  });

  expect(screen.getByText('Falling')).toBeOnTheScreen();
});

test('marks a window with two hours of readings as partial', async () => {
  await renderApp({
    readings: [createReading(getTimeBeforeNow({ hours: 2 }), 1013), createReading(NOW, 1013.8)],
    entries: [createEntry(NOW)],
  });

  await openTab('History');

  expect(screen.getByText('+0.8 hPa over 2 h')).toBeOnTheScreen();
  expect(screen.getByText('partial')).toBeOnTheScreen();
});

test('logs and browses History without a network request', async () => {
  const requestNetwork = jest.fn(() => {
    throw new Error('The network is unavailable');
  });
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
  await renderApp();
  await finishMeasurement();

  await saveEntry({ mood: 4, note: 'in flight' });
  await openEntryDetail();

  expect(screen.getByText('in flight')).toBeOnTheScreen();
  expect(requestNetwork).not.toHaveBeenCalled();
});

describe('a phone without a sensor', () => {
  function configureFakes(fakes) {
    fakes.pressureSource.samplesHPa = null;
  }

  test('shows a notice in place of the value', async () => {
    await renderApp({ configureFakes });

    expect(screen.getByText('No pressure sensor')).toBeOnTheScreen();
  });

  test('saves an entry with an empty pressure', async () => {
    const { sqlite } = await renderApp({ configureFakes });

    await saveEntry({ mood: 3 });

    expect(sqlite.selectRows('SELECT mood, pressureHPa FROM entries')).toEqual([
      { mood: 3, pressureHPa: null },
    ]);
  });
});
