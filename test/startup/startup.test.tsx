import { screen } from '@testing-library/react-native';

import * as chartGeometry from '../../src/domain/chartGeometry';
import { fillForm, getHistoryRows, openTab, pressButton } from '../actions';
import { NOW } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

test('hides the splash screen once Now is ready', async () => {
  const { fakes } = await renderApp();

  expect(fakes.lifecycle.isSplashScreenVisible).toBe(false);
});

describe('a database that fails to open', () => {
  function renderFailedOpen() {
    return renderApp({
      entries: [createEntry(NOW)],
      configureFakes: (fakes) => (fakes.database.shouldFailOpen = true),
    });
  }

  test('shows an error in place of the splash screen', async () => {
    const { fakes } = await renderFailedOpen();

    expect(screen.getByText("Couldn't open your log")).toBeOnTheScreen();
    expect(fakes.lifecycle.isSplashScreenVisible).toBe(false);
  });

  test('opens with its entries on Try again', async () => {
    const { fakes } = await renderFailedOpen();
    fakes.database.shouldFailOpen = false;

    await pressButton('Try again');
    await openTab('History');

    expect(getHistoryRows()).toHaveLength(1);
  });
});

test('shows an error for a corrupt database file', async () => {
  await renderApp({ databaseBytes: new Uint8Array(4096).fill(7) });

  expect(screen.getByText("Couldn't open your log")).toBeOnTheScreen();
});

describe('a database from a newer release', () => {
  async function renderNewerDatabase() {
    const { sqlite, restartApp } = await renderApp({ entries: [createEntry(NOW)] });
    sqlite.selectRows('PRAGMA user_version = 999');
    const originalBytes = sqlite.exportFileBytes();
    await restartApp();
    return { sqlite, originalBytes };
  }

  test('asks for an update', async () => {
    await renderNewerDatabase();

    expect(screen.getByText(/newer version of Stillair. Update the app/)).toBeOnTheScreen();
  });

  test('is not written', async () => {
    const { sqlite, originalBytes } = await renderNewerDatabase();

    expect(Buffer.compare(sqlite.exportFileBytes(), originalBytes)).toBe(0);
  });
});

describe('a render error', () => {
  async function renderCrashedApp() {
    await renderApp({ readings: [createReading(NOW, 1013)], entries: [createEntry(NOW)] });
    await fillForm({ note: 'aura' });
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const buildGeometry = jest.spyOn(chartGeometry, 'buildChartGeometry').mockImplementation(() => {
      throw new Error('injected failure');
    });
    await openTab('History');
    buildGeometry.mockRestore();
  }

  test('shows the error screen', async () => {
    await renderCrashedApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('returns to Now with the draft on Try again', async () => {
    await renderCrashedApp();

    await pressButton('Try again');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('aura');
  });
});
