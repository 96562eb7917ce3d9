import type { Page } from '@playwright/test';

import { finishMeasurement, getHistoryRows, openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function pressHealthSwitch(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Health link' }).click();
  await page.getByRole('alert').waitFor();
}

async function saveWithFailingWrite(page: Page) {
  await finishMeasurement(page);
  await page.getByRole('radio', { name: 'Mood 2, Low' }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await pressButton(page, 'Save');
  await page.getByText("Couldn't write to Health").waitFor();
}

async function openNewestEntry(page: Page) {
  await openTab(page, 'History');
  await getHistoryRows(page).first().click();
  await page.getByRole('button', { name: 'Delete entry' }).scrollIntoViewIfNeeded();
}

captureScreen('health-on', 'health-on', (page) => openTab(page, 'Settings'));
captureScreen('health-partial', 'health-partial', (page) => openTab(page, 'Settings'));
captureScreen('health-denied', 'health-denied', pressHealthSwitch);
captureScreen('health-request-failure', 'health-request-failure', pressHealthSwitch);
captureScreen('health-write-failure', 'health-write-failure', saveWithFailingWrite);

captureScreen('health-entry-written', 'health-on', async (page) => {
  await openNewestEntry(page);
  await page.getByText('Headache, mood').waitFor();
});

captureScreen('health-entry-pending', 'health-write-failure', async (page) => {
  await saveWithFailingWrite(page);
  await pressButton(page, /^Dismiss/);
  await openNewestEntry(page);
  await page.getByText('Not yet').waitFor();
});
