import type { Page } from '@playwright/test';

import { finishMeasurement, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function fillForm(page: Page) {
  await finishMeasurement(page);
  await page.getByRole('radio', { name: 'Mood 4, Good' }).click();
  await page.getByRole('radio', { name: 'Condition 3' }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('busy day');
}

for (const scenario of [
  'fresh-install',
  'sample-log',
  'no-sensor',
  'motion-denied',
  'no-response',
  'out-of-range',
  'write-failure',
]) {
  captureScreen(`now-${scenario}`, scenario, finishMeasurement);
}

captureScreen('now-measuring', 'no-response', (page) =>
  page.getByText('Reading pressure…').waitFor(),
);

captureScreen('now-first-measurement', 'fresh-install', (page) =>
  page.getByText('Reading pressure…').waitFor(),
);

captureScreen('now-filled', 'row-states', fillForm);

captureScreen('now-quiet-line', 'row-states', async (page) => {
  await fillForm(page);
  await pressButton(page, 'Save');
  await page.getByRole('status').waitFor();
});

captureScreen('now-save-failed', 'write-failure', async (page) => {
  await fillForm(page);
  await pressButton(page, 'Save');
  await page.getByText("Couldn't save.").waitFor();
});

captureScreen('now-rating-hint', 'row-states', async (page) => {
  await finishMeasurement(page);
  for (const chip of await page.getByRole('checkbox').all()) {
    await chip.click();
  }
  await pressButton(page, 'Time: Just now');
  await page.getByLabel('Date and time').fill('2027-01-08T22:30');
  await pressButton(page, 'Done');
});

captureScreen('now-note-too-long', 'row-states', async (page) => {
  await fillForm(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('A long day at the desk. '.repeat(22));
  await page.getByText('27 over').scrollIntoViewIfNeeded();
});

captureScreen('now-time-sheet', 'row-states', (page) => pressButton(page, 'Time: Just now'));

captureScreen('now-info-sheet', 'row-states', (page) => pressButton(page, 'About these readings'));

for (const scenario of ['database-error', 'newer-database']) {
  captureScreen(`startup-${scenario}`, scenario, (page) =>
    page.getByText("Couldn't open your log").waitFor(),
  );
}
