import { test as base, expect, type Page } from '@playwright/test';

/** The default time of a browser test: Saturday, January 9, 2027, 9:41 AM in UTC. */
export const NOW = '2027-01-09T09:41:00.000Z';

/** Fails any test whose page throws or requests something other than the preview's own files. */
export const test = base.extend({
  page: async ({ page, baseURL }, runTest) => {
    const pageErrors: Error[] = [];
    const externalUrls: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    page.on('websocket', (socket) => externalUrls.push(socket.url()));
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL || request.method() !== 'GET') {
        externalUrls.push(request.url());
      }
    });

    await runTest(page);

    expect(pageErrors).toEqual([]);
    expect(externalUrls).toEqual([]);
  },
});

/** Opens a named scenario on a running clock that starts at `NOW`. */
export async function openScenario(page: Page, name: string) {
  await page.clock.install({ time: NOW });
  await page.goto(`/?scenario=${name}`);
}

/** Runs the clock until the launch measurement has ended. */
export async function finishMeasurement(page: Page) {
  await expect(page.getByText('Air pressure', { exact: true })).toBeVisible();
  await expect(async () => {
    await page.clock.runFor(5000);
    await expect(page.getByText('Reading pressure…')).toBeHidden({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

export function openTab(page: Page, name: 'Now' | 'History' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getHistoryRows(page: Page) {
  return page.getByRole('button', { name: /^Entry of/ });
}

export function failDatabaseWrites(page: Page) {
  return page.evaluate(() => {
    globalThis.stillairFakes.database.shouldFailWrites = true;
  });
}
