import type { Page } from '@playwright/test';

import { downloadFile, openBackupScreen, pickFile } from '../fileActions';
import { failDatabaseWrites, openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function showCsvNotice(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Export CSV');
  await page.getByRole('alert').waitFor();
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();
}

/** Saves a backup of the open scenario and picks it on a fresh install. */
async function openRestorePreview(page: Page) {
  await openBackupScreen(page);
  const backupFile = await downloadFile(page, 'Save a backup file');
  await page.goto('/?scenario=fresh-install');
  await openBackupScreen(page);
  await pickFile(page, backupFile);
  await page.getByText('Restore this backup?').waitFor();
}

captureScreen('csv-no-entries', 'fresh-install', showCsvNotice);
captureScreen('csv-disk-full', 'disk-full', showCsvNotice);

captureScreen('backup', 'sample-log', openBackupScreen);
captureScreen('backup-included', 'device-backup-included', openBackupScreen);
captureScreen('backup-exclusion-failure', 'device-backup-failure', openBackupScreen);

captureScreen('backup-card', 'device-backup-unanswered', async (page) => {
  await openTab(page, 'History');
  await page.getByRole('button', { name: 'Include in backups' }).waitFor();
});

captureScreen('backup-disk-full', 'disk-full', async (page) => {
  await openBackupScreen(page);
  await pressButton(page, 'Save a backup file');
  await page.getByRole('alert').waitFor();
});

captureScreen('backup-progress', 'sample-log', async (page) => {
  await openBackupScreen(page);
  await page.evaluate(() => {
    globalThis.stillairFakes.files.shareFile = () => new Promise(() => {});
  });
  await pressButton(page, 'Save a backup file');
  await page.getByText('100%').waitFor();
});

captureScreen('restore-invalid-file', 'sample-log', async (page) => {
  await openTab(page, 'Settings');
  const csvFile = await downloadFile(page, 'Export CSV');
  await pressButton(page, 'Backup and restore');
  await pickFile(page, csvFile);
  await page.getByRole('alert').waitFor();
});

captureScreen('restore-preview', 'one-year', openRestorePreview);

captureScreen('restore-progress', 'ten-years', async (page) => {
  await openRestorePreview(page);
  await pressButton(page, 'Restore');
  await page.getByText(/^[1-9]\d?%$/).waitFor();
});

captureScreen('restore-failure', 'one-year', async (page) => {
  await openRestorePreview(page);
  await failDatabaseWrites(page);
  await pressButton(page, 'Restore');
  await page.getByText(/^Couldn't restore/).waitFor();
});

captureScreen('restore-result', 'one-year', async (page) => {
  await openRestorePreview(page);
  await pressButton(page, 'Restore');
  await page.getByText('Restore complete').waitFor();
});
