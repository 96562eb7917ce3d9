import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  finishMeasurement,
  getHistoryRows,
  moveToBackground,
  moveToForeground,
  openTab,
  pickEntryTime,
  pressButton,
  saveEntry,
} from '../actions';
import { getTimeBeforeNow } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

describe('the pressure at save', () => {
  test('is empty while the only reading is 11 hours old', async () => {
    const { sqlite } = await renderApp({
      readings: [createReading(getTimeBeforeNow({ hours: 11 }), 1020)],
    });
    await advanceTime(2000);

    await saveEntry({ mood: 3 });

    expect(sqlite.selectRows('SELECT pressureHPa FROM entries')).toEqual([{ pressureHPa: null }]);
  });

  test('becomes the reading that was being measured, which is in the chart', async () => {
    await renderApp({ readings: [createReading(getTimeBeforeNow({ hours: 11 }), 1020)] });
    await advanceTime(2000);
    await saveEntry({ mood: 3 });
    await openTab('History');

    await finishMeasurement();

    expect(getHistoryRows()[0]).toHaveAccessibleName(/1013.2 hPa, One reading/);
  });

  test('gets the trend of the reading that was being measured', async () => {
    const { sqlite } = await renderApp({
      readings: [createReading(getTimeBeforeNow({ hours: 3 }), 1010)],
    });
    await saveEntry({ mood: 3 });

    await finishMeasurement();

    expect(sqlite.selectRows('SELECT trend FROM entries')).toEqual([{ trend: 'rising' }]);
  });

  test('increases updatedAt when it arrives, so that a restore carries it over', async () => {
    const { sqlite } = await renderApp();
    await saveEntry({ mood: 3 });

    await finishMeasurement();

    expect(sqlite.selectRows('SELECT updatedAt FROM entries')).toEqual([
      { updatedAt: '2027-01-09T09:41:05.000Z' },
    ]);
  });
});

describe('logging something earlier', () => {
  test('sorts the entry at its time, with the reading of that time', async () => {
    const now = '2027-01-09T18:00Z';
    await renderApp({
      now,
      readings: [createReading('2027-01-09T08:55Z', 1005), createReading(now, 1015)],
      entries: [createEntry('2027-01-09T12:00Z')],
    });

    await pickEntryTime('2027-01-09T09:00Z');
    await saveEntry({ mood: 2 });
    await openTab('History');

    expect(getHistoryRows()[1]).toHaveAccessibleName(/Jan 9, 9:00 AM, Low, .*1005.0 hPa/);
  });

  test('applies a quick offset', async () => {
    const { sqlite } = await renderApp();

    await pressButton('Time: Just now');
    await pressButton('2 h ago');
    await saveEntry({ mood: 2 });

    expect(sqlite.selectRows('SELECT createdAt FROM entries')).toEqual([
      { createdAt: getTimeBeforeNow({ hours: 2 }) },
    ]);
  });

  test('returns to the time of saving with Just now', async () => {
    await renderApp();
    await pickEntryTime('2027-01-09T07:00Z');

    await pressButton('Time: 7:00 AM');
    await pressButton('Just now');

    expect(screen.getByRole('button', { name: 'Time: Just now' })).toBeOnTheScreen();
  });

  test('refuses a future time', async () => {
    const { sqlite } = await renderApp();

    await pickEntryTime('2027-01-09T09:42Z');
    await saveEntry({ mood: 2 });

    expect(screen.getByRole('alert')).toHaveTextContent(/That time is in the future/);
    expect(sqlite.selectRows('SELECT id FROM entries')).toEqual([]);
  });
});

describe('midnight', () => {
  test('gives an entry typed before it and saved after it the new date', async () => {
    await renderApp({ now: '2027-01-09T23:59Z' });
    await enterText('Note', 'a late note');
    await advanceTime(2 * 60_000);

    await saveEntry({ mood: 3 });
    await openTab('History');

    expect(getHistoryRows()).toHaveLength(1);
    expect(getHistoryRows()[0]).toHaveAccessibleName(/Jan 10, 12:01 AM, .*a late note/);
  });

  test('turns Today into Yesterday', async () => {
    await renderApp({ now: '2027-01-09T23:59Z', entries: [createEntry('2027-01-09T12:00Z')] });
    await openTab('History');

    await advanceTime(2 * 60_000);

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  test('is on time on a day that a clock change shortens', async () => {
    await renderApp({
      now: '2026-03-08T01:00-05:00',
      timeZone: 'America/New_York',
      configureFakes: (fakes) => (fakes.pressureSource.samplesHPa = null),
    });

    await advanceTime(Date.parse('2026-03-09T00:00-04:00') - Date.now());

    expect(screen.getByText('Monday, March 9')).toBeOnTheScreen();
  });
});

describe('time zones', () => {
  test('a new entry is under Today after the zone moves the date in the foreground', async () => {
    const { fakes } = await renderApp({ now: '2027-01-09T20:00Z' });
    fakes.locale.setTimeZone('Pacific/Auckland');

    await saveEntry({ mood: 3 });
    await openTab('History');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  test('an Auckland entry keeps its time and shows its offset in Johannesburg', async () => {
    const { fakes } = await renderApp({
      now: '2026-05-27T08:00+12:00',
      timeZone: 'Pacific/Auckland',
    });
    await saveEntry({ mood: 3 });
    await moveToBackground(fakes);

    fakes.locale.setTimeZone('Africa/Johannesburg');
    await moveToForeground(fakes);
    await openTab('History');

    expect(screen.getByText('May 27, 8:00 AM (UTC+12:00)')).toBeOnTheScreen();
  });

  test('an entry made at 01:37 at +02:00 is listed under its local date', async () => {
    const { restartApp } = await renderApp({
      now: '2026-06-03T01:37+02:00',
      timeZone: 'Europe/Berlin',
    });
    await saveEntry({ mood: 3 });
    jest.setSystemTime(new Date('2026-06-10T12:00Z'));

    await restartApp();
    await openTab('History');

    expect(screen.getByRole('heading', { name: 'Wednesday, June 3' })).toBeOnTheScreen();
  });
});
