import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function pressSettingsRow(page: Page, name: string | RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

function scrollToText(page: Page, text: string) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView());
}

captureScreen('settings', 'row-states', (page) => openTab(page, 'Settings'));

captureScreen('settings-bottom', 'row-states', async (page) => {
  await openTab(page, 'Settings');
  await scrollToText(page, 'not a medical device');
});

captureScreen('settings-unit', 'row-states', (page) => pressSettingsRow(page, /^Pressure unit/));

captureScreen('settings-appearance', 'row-states', (page) => pressSettingsRow(page, /^Appearance/));

for (const scenario of ['no-mail-account', 'mail-failure']) {
  captureScreen(`settings-${scenario}`, scenario, async (page) => {
    await pressSettingsRow(page, 'Send feedback');
    await scrollToText(page, 'feedback@example.com');
  });
}

captureScreen('settings-privacy', 'row-states', (page) => pressSettingsRow(page, 'Privacy'));

captureScreen('settings-privacy-bottom', 'row-states', async (page) => {
  await pressSettingsRow(page, 'Privacy');
  await scrollToText(page, 'erases your log');
});

captureScreen('settings-licenses', 'row-states', (page) => pressSettingsRow(page, 'Licenses'));

captureScreen('settings-license-text', 'row-states', async (page) => {
  await pressSettingsRow(page, 'Licenses');
  await pressButton(page, /^Inter,/);
});
