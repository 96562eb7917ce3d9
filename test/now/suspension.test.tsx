import { screen } from '@testing-library/react-native';

import {
  fillForm,
  finishMeasurement,
  pickEntryTime,
  pressButton,
  reopenApp,
  saveEntry,
} from '../actions';
import { NOW } from '../createDevice';
import { renderApp } from '../renderApp';

const MINUTES_PER_DAY = 1440;

describe('after a day of suspension', () => {
  test('Now shows the new date', async () => {
    const { fakes } = await renderApp();

    await reopenApp(fakes, MINUTES_PER_DAY);

    expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
  });

  test("an entry does not get the previous day's reading", async () => {
    const { fakes, sqlite } = await renderApp();
    await finishMeasurement();
    await reopenApp(fakes, MINUTES_PER_DAY);

    await saveEntry({ mood: 3 });

    expect(sqlite.selectRows('SELECT pressureHPa FROM entries')).toEqual([{ pressureHPa: null }]);
  });

  test('a quick offset of the open time sheet counts from the current time', async () => {
    const { fakes } = await renderApp();
    await pressButton('Time: Just now');
    await reopenApp(fakes, MINUTES_PER_DAY);

    await pressButton('2 h ago');

    expect(screen.getByRole('button', { name: 'Time: 7:41 AM' })).toBeOnTheScreen();
  });

  test('a draft keeps its picked time', async () => {
    const { fakes } = await renderApp();
    await pickEntryTime('2027-01-09T07:00Z');
    await fillForm({ note: 'aura' });

    await reopenApp(fakes, MINUTES_PER_DAY);

    expect(screen.getByRole('button', { name: 'Time: 7:00 AM yesterday' })).toBeOnTheScreen();
  });
});

describe('a time picked on an otherwise empty form', () => {
  test.each([
    [14, 'Time: 7:00 AM'],
    [15, 'Time: Just now'],
  ])('after %d minutes in the background is shown as "%s"', async (minutes, name) => {
    const { fakes } = await renderApp();
    await pickEntryTime('2027-01-09T07:00Z');

    await reopenApp(fakes, minutes);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('does not backdate an entry saved after the next launch', async () => {
    const { sqlite, restartApp } = await renderApp();
    await pickEntryTime('2027-01-09T07:00Z');
    await restartApp();

    await saveEntry({ mood: 3 });

    expect(sqlite.selectRows('SELECT createdAt FROM entries')).toEqual([{ createdAt: NOW }]);
  });
});
