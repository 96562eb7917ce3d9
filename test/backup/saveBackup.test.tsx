import { screen } from '@testing-library/react-native';

import { openBackupScreen } from './backupActions';
import { ENTRY, READING } from './backupFiles';
import { pressButton } from '../actions';
import { NOW } from '../createDevice';
import { renderApp } from '../renderApp';

async function renderBackupScreen(settings = { unit: 'hPa' }) {
  const app = await renderApp({ entries: [ENTRY], readings: [READING], settings });
  await openBackupScreen();
  return app;
}

test('shares one file named after the current date', async () => {
  const { fakes } = await renderBackupScreen();

  await pressButton('Save a backup file');

  expect(fakes.files.sharedFiles).toMatchObject([{ name: 'stillair-backup-2027-01-09.json' }]);
});

test('writes the entries, the readings and only the display settings', async () => {
  const { fakes } = await renderBackupScreen({
    unit: 'inHg',
    appearance: 'light',
    deviceBackupChoice: 'included',
  });

  await pressButton('Save a backup file');

  expect(JSON.parse(fakes.files.sharedFiles[0].text)).toEqual({
    format: 'stillair-backup',
    version: 1,
    createdAt: NOW,
    settings: { unit: 'inHg', appearance: 'light' },
    entries: [ENTRY],
    readings: [READING],
  });
});

test('shows progress until the share sheet closes', async () => {
  const { fakes } = await renderBackupScreen();
  fakes.files.shareFile = () => new Promise(() => {});

  await pressButton('Save a backup file');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});

test('claims no success after the share sheet closes', async () => {
  await renderBackupScreen();
  const listTexts = () => screen.getAllByText(/./).map((text) => text.props.children);
  const initialTexts = listTexts();

  await pressButton('Save a backup file');

  expect(listTexts()).toEqual(initialTexts);
});

describe('on a full disk', () => {
  async function saveToFullDisk() {
    const { fakes } = await renderBackupScreen();
    fakes.files.isDiskFull = true;
    await pressButton('Save a backup file');
    return fakes.files;
  }

  test('shows an error that mentions storage', async () => {
    await saveToFullDisk();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't create the backup.*free storage/);
  });

  test('leaves no partial file', async () => {
    const files = await saveToFullDisk();

    expect(files.cachedFiles.size).toBe(0);
  });

  test('shares the file once there is space', async () => {
    const files = await saveToFullDisk();
    files.isDiskFull = false;

    await pressButton('Save a backup file');

    expect(files.sharedFiles).toHaveLength(1);
  });
});
