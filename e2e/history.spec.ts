import { expect } from '@playwright/test';

import { getHistoryRows, openScenario, openTab, pressButton, test } from './fixtures';
import { applyFilters, getSearchField, openCalendar } from './historyActions';

const LOGS = [
  { scenario: 'sample-log', totalText: 'of 250 entries', month: 'November', year: 2026 },
  { scenario: 'ten-years', totalText: 'of 10,000 entries', month: 'March', year: 2017 },
];

for (const { scenario, totalText, month, year } of LOGS) {
  test.describe(scenario, () => {
    test.beforeEach(({ page }) => openScenario(page, scenario));

    test('searches notes while the field keeps its focus', async ({ page }) => {
      await openTab(page, 'History');
      await getSearchField(page).click();

      await page.keyboard.type('ubelx');
      await expect(page.getByText('No matching entries')).toBeVisible();
      await page.keyboard.press('Backspace');

      await expect(getHistoryRows(page).first()).toContainText('Übelkeit');
      await expect(getHistoryRows(page).filter({ hasNotText: 'Übelkeit' })).toHaveCount(0);
      await expect(getSearchField(page)).toBeFocused();
    });

    test('shows the matches of a filter from the top', async ({ page }) => {
      await openTab(page, 'History');
      const list = page.getByTestId('entry-list');
      await list.hover();
      await page.mouse.wheel(0, 3000);
      await expect(list).not.toHaveJSProperty('scrollTop', 0);

      await applyFilters(page, ['Mood 1, Very low', 'Headache']);

      await expect(page.getByText(totalText)).toBeVisible();
      await expect(getHistoryRows(page).filter({ hasNotText: /Very low.*Headache/ })).toHaveCount(
        0,
      );
      await expect(list).toHaveJSProperty('scrollTop', 0);
    });

    test('opens an entry of an earlier month from the calendar', async ({ page }) => {
      await openCalendar(page);

      await pressButton(page, /choose a month$/);
      await pressButton(page, new RegExp(`^${month} ${year},`));
      await pressButton(page, new RegExp(`${month} 17, ${year},`));
      await getHistoryRows(page)
        .filter({ hasText: `17, ${year}` })
        .first()
        .click();

      await expect(page.getByText(`${month} 17, ${year} at`)).toBeVisible();
    });
  });
}
