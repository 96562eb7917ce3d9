import { expect } from '@playwright/test';

import { openScenario, pressButton, test } from './fixtures';

test('locks above an open sheet and returns to it after unlocking', async ({ page }) => {
  await openScenario(page, 'lock-unlocked');
  await pressButton(page, 'About these readings');

  await page.evaluate(() => {
    const { authentication, lifecycle } = globalThis.stillairFakes;
    authentication.queuedOutcomes = ['canceled'];
    lifecycle.setState('background');
    lifecycle.setState('active');
  });
  // A click waits until its target is the topmost element.
  await pressButton(page, 'Unlock with Face ID');

  await expect(page.getByText('Your log is locked')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'About these readings' })).toBeVisible();
});
