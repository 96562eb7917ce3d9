import type { Page } from '@playwright/test';

import { openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

/** Captures the report screen once it shows `expectedText`. */
function captureReport(
  name: string,
  scenario: string,
  expectedText: string,
  reachState?: (page: Page) => Promise<unknown>,
) {
  captureScreen(name, scenario, async (page) => {
    await openTab(page, 'Settings');
    await pressButton(page, 'PDF report');
    await reachState?.(page);
    await page.getByText(expectedText).waitFor();
  });
}

function createReport(page: Page) {
  return pressButton(page, 'Create PDF');
}

captureReport('report', 'sample-log', 'Logged on');
captureReport('report-empty', 'fresh-install', 'No entries in this period');
captureReport('report-query-failure', 'report-query-failure', "Couldn't load");
captureReport('report-loading', 'report-loading', 'Counting entries');
captureReport('report-in-progress', 'report-in-progress', '67%', createReport);
captureReport('report-disk-full', 'disk-full', "Couldn't create", createReport);

captureReport('report-chosen-range', 'one-year', 'of 365 days', (page) =>
  page.getByLabel('Start date').fill('2026-01-10'),
);

captureReport('report-reversed-range', 'sample-log', 'after the end date', (page) =>
  page.getByLabel('End date').fill('2026-12-01'),
);

captureReport('report-too-many-days', 'sample-log', 'longer than a year', (page) =>
  page.getByLabel('Start date').fill('2025-06-01'),
);

captureReport('report-too-many-entries', 'report-too-many-entries', 'more than 2,000', (page) =>
  page.getByRole('radio', { name: '6 months' }).click(),
);
