import type { Page } from '@playwright/test';

import { finishMeasurement, getHistoryRows, openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function openEntry(page: Page, rowText: string) {
  await openTab(page, 'History');
  await getHistoryRows(page).filter({ hasText: rowText }).click();
  await page.getByText('Pressure at save').waitFor();
}

async function selectUnit(page: Page, unit: string) {
  await finishMeasurement(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Pressure unit/);
  await page.getByRole('combobox').selectOption(unit);
}

captureScreen('entry-detail', 'row-states', (page) => openEntry(page, 'busy day'));
captureScreen('entry-one-reading', 'row-states', (page) => openEntry(page, 'One reading'));
captureScreen('entry-no-mood', 'row-states', (page) => openEntry(page, 'No mood'));
captureScreen('entry-no-pressure', 'row-states', (page) => openEntry(page, 'Very low'));

captureScreen('entry-long-note', 'row-states', async (page) => {
  await openEntry(page, 'Long drive');
  await page.getByRole('button', { name: 'Delete entry' }).scrollIntoViewIfNeeded();
});

captureScreen('entry-48-hours-touched', 'row-states', async (page) => {
  await openEntry(page, 'busy day');
  await page.getByRole('radio', { name: '48 h' }).click();
  await page.getByRole('img', { name: /^Pressure chart/ }).click();
});

captureScreen('entry-delete-confirmation', 'row-states', async (page) => {
  await openEntry(page, 'busy day');
  await pressButton(page, 'Delete entry');
});

captureScreen('entry-edit', 'row-states', async (page) => {
  await openEntry(page, 'busy day');
  await pressButton(page, 'Edit');
});

captureScreen('settings-unit', 'row-states', (page) => selectUnit(page, 'inHg'));

for (const unit of ['mb', 'inHg', 'mmHg']) {
  captureScreen(`unit-${unit}-now`, 'row-states', async (page) => {
    await selectUnit(page, unit);
    await openTab(page, 'Now');
  });

  captureScreen(`unit-${unit}-entry`, 'row-states', async (page) => {
    await selectUnit(page, unit);
    await openEntry(page, 'Long drive');
  });
}
