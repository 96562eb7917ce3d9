import { screen } from '@testing-library/react-native';

import {
  doubleTapButton,
  enterText,
  openEntryDetail,
  pickEntryTime,
  pressAlertButton,
  pressButton,
  saveEntry,
  selectMood,
} from '../actions';
import { NOW } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { suspendQueries } from '../fakes/statementFaults';
import { renderApp } from '../renderApp';

const morningReading = createReading('2027-01-08T07:55Z', 1005);
const noonReading = createReading('2027-01-08T12:00Z', 1011.5);
const entry = createEntry('2027-01-08T12:05Z', {
  reading: noonReading,
  trend: 'falling',
  mood: 2,
  tags: ['headache'],
  note: 'aura',
});

async function renderEditor(options = {}) {
  const app = await renderApp({
    readings: [morningReading, noonReading],
    entries: [entry],
    ...options,
  });
  await openEntryDetail();
  await pressButton('Edit');
  return { ...app, selectEntry: () => app.sqlite.selectRows('SELECT * FROM entries')[0] };
}

test('opens the form with the values of the entry', async () => {
  await renderEditor();

  expect(screen.getByRole('radio', { name: 'Mood 2, Low' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Headache' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('aura');
});

test('returns to the updated detail after Save', async () => {
  await renderEditor();

  await saveEntry({ mood: 5 });

  expect(screen.getByRole('button', { name: 'Delete entry' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Very good' })).toBeOnTheScreen();
});

test('keeps createdAt, pressure and trend', async () => {
  const { selectEntry } = await renderEditor();

  await saveEntry({ note: 'edited' });

  expect(selectEntry()).toMatchObject({
    note: 'edited',
    updatedAt: NOW,
    createdAt: entry.createdAt,
    pressureHPa: 1011.5,
    trend: 'falling',
  });
});

test.each([
  ['2027-01-08T08:00:00.000Z', 1005],
  ['2027-01-08T10:00:00.000Z', null],
])('changing the time to %s sets the pressure to %s', async (createdAt, pressureHPa) => {
  const { selectEntry } = await renderEditor();

  await pickEntryTime(createdAt);
  await pressButton('Save');

  expect(selectEntry()).toMatchObject({ createdAt, pressureHPa, trend: 'unknown' });
});

test('refuses a future time', async () => {
  const { selectEntry } = await renderEditor();

  await pickEntryTime('2027-01-10T08:00Z');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/That time is in the future/);
  expect(selectEntry().createdAt).toBe(entry.createdAt);
});

test('edits the note of an entry that is in the future because the clock was set back', async () => {
  const { selectEntry } = await renderEditor({ now: '2027-01-07T12:00Z' });

  await saveEntry({ note: 'edited' });

  expect(selectEntry().note).toBe('edited');
});

test('increases updatedAt although the clock was set back', async () => {
  const { selectEntry } = await renderEditor({ now: '2027-01-07T12:00Z' });

  await saveEntry({ note: 'edited' });

  expect(Date.parse(selectEntry().updatedAt)).toBeGreaterThan(Date.parse(entry.updatedAt));
});

test('keeps the local time of a Berlin entry edited after the clock change', async () => {
  await renderEditor({
    now: '2026-03-30T10:00+02:00',
    timeZone: 'Europe/Berlin',
    entries: [createEntry('2026-03-27T21:15+01:00', { utcOffsetMinutes: 60 })],
  });

  await saveEntry({ note: 'edited' });

  expect(screen.getByText('Friday, March 27, 2026 at 9:15 PM')).toBeOnTheScreen();
});

test('disables Save when the only rating is cleared', async () => {
  await renderEditor();

  await selectMood(2);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the edits when the write fails', async () => {
  const { fakes } = await renderEditor();
  fakes.database.shouldFailWrites = true;

  await saveEntry({ note: 'edited' });

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('edited');
});

test('saves once for a double tap on Save', async () => {
  const { fakes } = await renderEditor();
  await enterText('Note', 'edited');

  await doubleTapButton('Save');

  expect(fakes.haptics.playedEffects).toEqual(['success']);
});

describe('Cancel', () => {
  test('does not offer to discard edits that are being saved', async () => {
    const { fakes } = await renderEditor({
      // The save waits behind the Health status query of Entry detail.
      configureFakes: (deviceFakes) =>
        suspendQueries(deviceFakes, /FROM pendingHealthOperations WHERE entryId/),
      settings: { healthEverEnabled: true },
    });
    await saveEntry({ note: 'edited' });

    await pressButton('Cancel');

    expect(fakes.alerts.visibleAlert).toBeNull();
  });

  test('closes the form at once without edits', async () => {
    await renderEditor();

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Delete entry' })).toBeOnTheScreen();
  });

  test('keeps unsaved edits on Keep editing', async () => {
    const { fakes } = await renderEditor();
    await enterText('Note', 'edited');

    await pressButton('Cancel');
    await pressAlertButton(fakes, 'Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('edited');
  });

  test('drops unsaved edits on Discard', async () => {
    const { fakes } = await renderEditor();
    await enterText('Note', 'edited');

    await pressButton('Cancel');
    await pressAlertButton(fakes, 'Discard');

    expect(screen.getByText('aura')).toBeOnTheScreen();
  });
});
