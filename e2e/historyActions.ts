import { expect, type Locator, type Page } from '@playwright/test';

import { openTab, pressButton } from './fixtures';

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search notes' });
}

export async function openCalendar(page: Page) {
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Calendar' }).click();
}

/** Opens the filter sheet, toggles the checkboxes named `names` and leaves the sheet open. */
export async function selectFilters(page: Page, names: string[]) {
  await pressButton(page, /^Filters/);
  for (const name of names) {
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  }
}

export async function applyFilters(page: Page, names: string[]) {
  await selectFilters(page, names);
  await pressButton(page, 'Done');
}

/** Scrolls the list of entries to its end, as often as it grows, until `target` is in view. */
export async function scrollListUntilVisible(page: Page, target: Locator) {
  await expect(async () => {
    await page.getByTestId('entry-list').hover();
    await page.mouse.wheel(0, 100_000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}
