import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { openScenario, openTab, pressButton, test } from './fixtures';

/** The printable area of each paper size in WebKit, which lays out 1.25 CSS pixels to the point. */
const PRINTABLE_AREAS = {
  A4: { width: 643, height: 952 },
  Letter: { width: 665, height: 890 },
};

async function openReportScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'PDF report');
}

/** Creates the report and returns a new page that shows it as printed. */
async function openReportDocument(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Create PDF');
  const html = await readFile(await (await download).path(), 'utf8');
  const documentPage = await page.context().newPage();
  await documentPage.emulateMedia({ media: 'print' });
  await documentPage.setContent(html);
  return documentPage;
}

test('prints markup in a note as text', async ({ page }) => {
  await openScenario(page, 'fresh-install');
  await page.getByRole('radio', { name: 'Mood 2, Low' }).click();
  await page.getByLabel('Note', { exact: true }).fill('<img src=x> & Übelkeit 頭痛 😀');
  await pressButton(page, 'Save');
  await openReportScreen(page);
  await page.getByRole('switch', { name: 'Include notes' }).click();

  const documentPage = await openReportDocument(page);

  await expect(documentPage.getByRole('article')).toContainText('<img src=x> & Übelkeit 頭痛 😀');
  await expect(documentPage.locator('img')).toHaveCount(0);
});

test('reports every entry of six months from a ten-year log', async ({ page }) => {
  await openScenario(page, 'ten-years');
  await openReportScreen(page);
  await page.getByRole('radio', { name: '6 months' }).click();
  await expect(page.getByText(/^Logged on 1\d\d of 184 days$/)).toBeVisible();
  const expectedCount = parseInt(await page.getByText(/^\d+ entries$/).innerText(), 10);

  const documentPage = await openReportDocument(page);

  await expect(documentPage.getByRole('article')).toHaveCount(expectedCount);
});

for (const [paperName, area] of Object.entries(PRINTABLE_AREAS)) {
  test(`fits the summary on one ${paperName} page`, async ({ page }) => {
    await openScenario(page, 'sample-log');
    await openReportScreen(page);
    const documentPage = await openReportDocument(page);

    await documentPage.setViewportSize(area);

    await expect(documentPage.getByText('not a medical device')).toBeInViewport({ ratio: 1 });
  });
}
