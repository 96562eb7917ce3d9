import { screen } from '@testing-library/react-native';

import { openBackupScreen, pickFile, selectStoredLog } from './backupActions';
import { createBackupText, ENTRY, READING } from './backupFiles';
import { openTab, pressButton } from '../actions';
import { renderApp } from '../renderApp';

async function renderBackupScreen() {
  const app = await renderApp();
  await openBackupScreen();
  return app;
}

test.each([
  ['an empty file', '', /^This file is empty/],
  ['a truncated file', createBackupText().slice(0, -20), /^This file is incomplete or damaged/],
  ["another app's file", '{"version":3,"items":[]}', /^This file isn't a Stillair backup/],
  ['a newer version', createBackupText({ version: 2 }), /^This backup is from a newer version/],
  [
    'an invalid entry',
    createBackupText({ entries: [ENTRY, { ...ENTRY, id: 'second', mood: 7 }] }),
    /^Entry 2 in this backup has a missing or invalid “mood”/,
  ],
  [
    'a reading that is no object',
    createBackupText({ readings: [READING, null] }),
    /^Reading 2 in this backup is damaged/,
  ],
  [
    'an invalid setting',
    createBackupText({ settings: { unit: 'psi', appearance: 'dark' } }),
    /^This backup has a missing or invalid “settings.unit”/,
  ],
  [
    'a duplicate id',
    createBackupText({ entries: [ENTRY, ENTRY] }),
    /^Entry 2 in this backup has the same “id” as an earlier one/,
  ],
  [
    'a dangling readingId',
    createBackupText({ readings: [] }),
    /^Entry 1 in this backup has a “readingId” that matches no reading/,
  ],
])('names the cause for %s', async (_, text, expectedMessage) => {
  const { fakes } = await renderBackupScreen();

  await pickFile(fakes, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test("names the cause for the app's own CSV export", async () => {
  const { fakes } = await renderApp({ entries: [ENTRY], readings: [READING] });
  await openTab('Settings');
  await pressButton('Export CSV');
  await pressButton('Backup and restore');
  const [{ name, text }] = fakes.files.sharedFiles;

  await pickFile(fakes, text, { name });

  expect(screen.getByRole('alert')).toHaveTextContent(/^This is a CSV file/);
});

test('names the cause for a file that is not text', async () => {
  const { fakes } = await renderBackupScreen();

  await pickFile(fakes, '', { readText: () => Promise.reject(new Error('Unknown encoding')) });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't read this file as text/);
});

test('refuses a file over 100 MB without reading it', async () => {
  const { fakes } = await renderBackupScreen();
  const readText = jest.fn();

  await pickFile(fakes, '', { sizeBytes: 100_000_001, readText });

  expect(screen.getByRole('alert')).toHaveTextContent(/^This file is over 100 MB/);
  expect(readText).not.toHaveBeenCalled();
});

test('shows an error when the file picker fails', async () => {
  const { fakes } = await renderBackupScreen();
  fakes.files.pickFile = () => Promise.reject(new Error('Unable to move the file'));

  await pressButton('Restore from a file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't open that file/);
});

test('restores none of the valid records of an invalid file', async () => {
  const { fakes, sqlite } = await renderBackupScreen();

  await pickFile(fakes, createBackupText({ entries: [ENTRY, {}] }));

  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  expect(selectStoredLog(sqlite)).toMatchObject({ entries: [], readings: [] });
});
