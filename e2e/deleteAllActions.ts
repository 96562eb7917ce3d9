import type { Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

/** Opens Delete all data and types `text` as the confirmation. */
export async function enterConfirmation(page: Page, text: string) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(text);
}

export async function deleteAllData(page: Page) {
  await enterConfirmation(page, 'DELETE');
  await pressButton(page, 'Delete all data');
}
