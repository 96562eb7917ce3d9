import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openTab, pressButton } from './fixtures';

export async function openBackupScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Backup and restore');
}

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function pickFile(page: Page, file: { name: string; buffer: Buffer }) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Restore from a file'),
  ]);
  await fileChooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}
