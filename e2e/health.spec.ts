import { expect, type Page } from '@playwright/test';

import { deleteAllData } from './deleteAllActions';
import { openScenario, openTab, pressButton, test } from './fixtures';

function getSampleKinds(page: Page) {
  return page.evaluate(() => globalThis.stillairFakes.health.samples.map(({ kind }) => kind));
}

test('writes an entry to Health and removes it with Delete all data', async ({ page }) => {
  await openScenario(page, 'fresh-install');
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Health link' }).click();
  await openTab(page, 'Now');
  await page.getByRole('radio', { name: 'Mood 2, Low' }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await pressButton(page, 'Save');
  await expect.poll(() => getSampleKinds(page)).toEqual(['headache', 'mood']);

  await deleteAllData(page);
  await pressButton(page, 'Done');
  await openTab(page, 'History');

  await expect(page.getByText('No entries yet. Log from the Now tab.')).toBeVisible();
  expect(await getSampleKinds(page)).toEqual([]);
});
