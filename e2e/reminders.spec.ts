import { expect } from '@playwright/test';

import { openScenario, pressButton, test } from './fixtures';

test('sets up reminders from Now, and a tapped reminder returns there', async ({ page }) => {
  await openScenario(page, 'fresh-install');
  await pressButton(page, 'About these readings');
  await pressButton(page, 'Set up reminders');

  await pressButton(page, 'Use times 3 hours apart');
  await page.getByLabel('Reminder 1', { exact: true }).fill('21:00');

  await expect
    .poll(() =>
      page.evaluate(() => [
        ...globalThis.stillairFakes.notifications.pendingNotifications.values(),
      ]),
    )
    .toMatchObject([12, 15, 18, 21].map((hour) => ({ trigger: { minuteOfDay: hour * 60 } })));

  await page.evaluate(() => globalThis.stillairFakes.notifications.tapNotification());

  await expect(page.getByRole('tab', { name: 'Now', selected: true })).toBeVisible();
});
