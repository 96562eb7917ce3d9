import { screen } from '@testing-library/react-native';

import {
  getRowValue,
  openBackupScreen,
  pickFile,
  restoreFile,
  selectStoredLog,
} from './backupActions';
import { createBackupText, ENTRY, READING } from './backupFiles';
import { openTab, pressButton } from '../actions';
import { getTimeBeforeNow } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { failStatements } from '../fakes/statementFaults';
import { renderApp } from '../renderApp';

describe('before the confirmation', () => {
  test('shows what the file holds', async () => {
    const { fakes } = await renderApp();
    await openBackupScreen();

    await pickFile(fakes, createBackupText({ entries: [createEntry('2027-01-01T20:15Z'), ENTRY] }));

    expect(getRowValue('Backup date')).toBe('Jan 2, 6:30 PM');
    expect(getRowValue('Entries')).toBe('2');
    expect(getRowValue('First entry')).toBe('Dec 1, 2026, 8:00 AM');
    expect(getRowValue('Last entry')).toBe('Jan 1, 8:15 PM');
    expect(getRowValue('Pressure readings')).toBe('1');
    expect(getRowValue('Unit and appearance')).toBe('hPa, System');
  });

  test('returns to the Backup screen without a change on Cancel', async () => {
    const { fakes, sqlite } = await renderApp();
    await openBackupScreen();
    await pickFile(fakes, createBackupText());

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Restore from a file' })).toBeOnTheScreen();
    expect(selectStoredLog(sqlite)).toMatchObject({ entries: [], readings: [] });
  });

  test('shows no error when the file picker is canceled', async () => {
    await renderApp();
    await openBackupScreen();

    await pressButton('Restore from a file');

    expect(screen.getByRole('button', { name: 'Restore from a file' })).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

test('shows the restored entries in a History that was already open', async () => {
  const { fakes } = await renderApp();
  await openTab('History');

  await restoreFile(fakes, createBackupText());
  await openTab('History');

  expect(screen.getByText('from the backup')).toBeOnTheScreen();
});

test('shows the latest restored reading on Now', async () => {
  const { fakes } = await renderApp();
  const readings = [READING, createReading(getTimeBeforeNow({ hours: 1 }), 997.3)];

  await restoreFile(fakes, createBackupText({ readings }));
  await openTab('Now');

  expect(screen.getByText('997.3 hPa')).toBeOnTheScreen();
});

test('reports the added, updated and unchanged records', async () => {
  const entries = [1, 2, 3, 4, 5, 6].map((day) => createEntry(`2026-12-0${day}T08:00Z`));
  const readings = [1, 2, 3, 4, 5].map((day) => createReading(`2026-12-0${day}T08:00Z`, 1000));
  const { fakes } = await renderApp({
    entries: [{ ...entries[0], updatedAt: '2026-11-30T08:00:00.000Z' }, entries[1], entries[2]],
    readings: [readings[0]],
  });

  await restoreFile(fakes, createBackupText({ entries, readings }));

  expect(getRowValue('Entries added')).toBe('3');
  expect(getRowValue('Entries updated')).toBe('1');
  expect(getRowValue('Entries already up to date')).toBe('2');
  expect(getRowValue('Pressure readings added')).toBe('4');
});

test.each([
  ['earlier than', '2026-12-01T07:59:59.999Z', 'from the backup'],
  ['equal to', '2026-12-01T08:00:00.000Z', 'on the phone'],
  ['later than', '2026-12-01T08:00:00.001Z', 'on the phone'],
])("merges a stored entry whose updatedAt is %s the file's", async (_, updatedAt, expectedNote) => {
  const { fakes, sqlite } = await renderApp({
    entries: [{ ...ENTRY, updatedAt, note: 'on the phone' }],
    readings: [READING],
  });

  await restoreFile(fakes, createBackupText());

  expect(selectStoredLog(sqlite).entries).toMatchObject([{ note: expectedNote }]);
});

test('keeps an entry that is not in the file', async () => {
  const storedEntry = createEntry('2027-01-05T08:00Z');
  const { fakes, sqlite } = await renderApp({ entries: [storedEntry] });

  await restoreFile(fakes, createBackupText());

  expect(selectStoredLog(sqlite).entries).toMatchObject([{ id: ENTRY.id }, { id: storedEntry.id }]);
});

test('applies the unit and the appearance at once', async () => {
  const { fakes } = await renderApp();

  await restoreFile(fakes, createBackupText({ settings: { unit: 'inHg', appearance: 'light' } }));
  await openTab('Now');

  expect(screen.getByText('29.78 inHg')).toBeOnTheScreen();
  expect(fakes.appearance.getColorScheme()).toBe('light');
});

test('stores no setting other than the unit and the appearance', async () => {
  const { fakes, sqlite } = await renderApp();
  const [initialSettings] = sqlite.selectRows('SELECT * FROM settings');
  const displaySettings = { unit: 'mb', appearance: 'dark' };
  const settings = { ...displaySettings, healthEnabled: true, deviceBackupChoice: 'included' };

  await restoreFile(fakes, createBackupText({ settings }));

  expect(sqlite.selectRows('SELECT * FROM settings')).toEqual([
    { ...initialSettings, ...displaySettings },
  ]);
});

describe('when a statement fails after the records are written', () => {
  async function restoreWithFailure() {
    const app = await renderApp({ entries: [createEntry('2027-01-05T08:00Z')] });
    const initialLog = selectStoredLog(app.sqlite);
    const stopFailing = failStatements(app.fakes, /^UPDATE settings/);
    await restoreFile(app.fakes, createBackupText());
    return { ...app, initialLog, stopFailing };
  }

  test('leaves the log as it was', async () => {
    const { sqlite, initialLog } = await restoreWithFailure();

    expect(selectStoredLog(sqlite)).toEqual(initialLog);
  });

  test('says that nothing was changed', async () => {
    await restoreWithFailure();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't restore. Nothing in your log/);
  });

  test('restores on a second attempt', async () => {
    const { stopFailing } = await restoreWithFailure();
    stopFailing();

    await pressButton('Restore');

    expect(getRowValue('Entries added')).toBe('1');
  });
});

test('reports a committed restore as complete when reloading the pressure fails', async () => {
  const { fakes } = await renderApp();
  failStatements(fakes, /ORDER BY takenAt DESC/);

  await restoreFile(fakes, createBackupText());

  expect(screen.getByText('Restore complete')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh the pressure on Now.")).toBeOnTheScreen();
});
