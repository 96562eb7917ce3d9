import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function openReminders(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders/);
}

captureScreen('reminders-off', 'fresh-install', openReminders);

for (const scenario of [
  'reminders-on',
  'reminders-five-times',
  'reminders-revoked',
  'reminders-failure',
]) {
  captureScreen(scenario, scenario, openReminders);
}

captureScreen('reminders-duplicate-time', 'fresh-install', async (page) => {
  await openReminders(page);
  await pressButton(page, 'Use times 3 hours apart');
  await page.getByLabel('Reminder 4', { exact: true }).fill('15:00');
});

captureScreen('reminders-bottom', 'reminders-on', async (page) => {
  await openReminders(page);
  await page.getByText('A reminder never shows').scrollIntoViewIfNeeded();
});
