import type { Page } from '@playwright/test';

import {
  failDatabaseWrites,
  finishMeasurement,
  getHistoryRows,
  openTab,
  pressButton,
} from '../fixtures';
import { captureScreen } from './captureScreen';

async function openEntry(page: Page, rowText: string) {
  await openTab(page, 'History');
  await getHistoryRows(page).filter({ hasText: rowText }).click();
  await page.getByText('Pressure at save').waitFor();
}

async function openEditor(page: Page) {
  await openEntry(page, 'busy day');
  await pressButton(page, 'Edit');
}

async function editEntryTime(page: Page, localTime: string) {
  await openEditor(page);
  await pressButton(page, /^Time:/);
  await page.getByLabel('Date and time').fill(localTime);
  await pressButton(page, 'Done');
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

captureScreen('entry-delete-failure', 'row-states', async (page) => {
  await openEntry(page, 'Very low');
  await failDatabaseWrites(page);
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');
  await page.getByText("Couldn't delete.").waitFor();
});

captureScreen('entry-loading', 'entry-loading', async (page) => {
  await openTab(page, 'History');
  await getHistoryRows(page).first().click();
  await page.getByLabel('Loading').waitFor();
});

captureScreen('entry-failure', 'entry-failure', async (page) => {
  await openTab(page, 'History');
  await getHistoryRows(page).first().click();
  await page.getByText("Couldn't load this entry").waitFor();
});

captureScreen('entry-edit', 'row-states', openEditor);
captureScreen('entry-edit-time-changed', 'row-states', (page) =>
  editEntryTime(page, '2027-01-07T22:30'),
);

captureScreen('entry-edit-future-time', 'row-states', async (page) => {
  await editEntryTime(page, '2027-01-10T08:00');
  await pressButton(page, 'Save');
  await page.getByText('That time is in the future.').waitFor();
});

captureScreen('entry-edit-discard', 'row-states', async (page) => {
  await editEntryTime(page, '2027-01-07T22:30');
  await pressButton(page, 'Cancel');
  await page.getByRole('alertdialog').waitFor();
});

for (const unit of ['mb', 'inHg', 'mmHg']) {
  captureScreen(`unit-${unit}-now`, 'row-states', async (page) => {
    await selectUnit(page, unit);
    await openTab(page, 'Now');
  });

  captureScreen(`unit-${unit}-history`, 'row-states', async (page) => {
    await selectUnit(page, unit);
    await openTab(page, 'History');
    await getHistoryRows(page).first().waitFor();
  });
  captureScreen(`unit-${unit}-entry`, 'row-states', async (page) => {
    await selectUnit(page, unit);
    await openEntry(page, 'Long drive');
  });
}
