import { expect } from '@playwright/test';
import { parse } from 'papaparse';

import { downloadFile, openBackupScreen, pickFile } from './fileActions';
import { getHistoryRows, openScenario, openTab, pressButton, test } from './fixtures';

const LOGS = [
  { scenario: 'sample-log', entryCount: 250 },
  { scenario: 'ten-years', entryCount: 10_000 },
];

for (const { scenario, entryCount } of LOGS) {
  test(`exports one CSV row per entry of ${scenario}`, async ({ page }) => {
    await openScenario(page, scenario);
    await openTab(page, 'Settings');

    const { buffer } = await downloadFile(page, 'Export CSV');

    const { data, errors } = parse(buffer.toString(), { header: true, skipEmptyLines: true });
    expect(errors).toEqual([]);
    expect(data).toHaveLength(entryCount);
  });

  test(`restores a backup of ${scenario} onto a fresh install`, async ({ page }) => {
    await openScenario(page, scenario);
    await openTab(page, 'Settings');
    const initialCsv = await downloadFile(page, 'Export CSV');
    await pressButton(page, 'Backup and restore');
    const backupFile = await downloadFile(page, 'Save a backup file');
    await page.goto('/?scenario=fresh-install');
    await openBackupScreen(page);

    await pickFile(page, backupFile);
    await pressButton(page, 'Restore');
    await pressButton(page, 'Done');

    await openTab(page, 'Settings');
    const restoredCsv = await downloadFile(page, 'Export CSV');
    expect(restoredCsv.buffer.equals(initialCsv.buffer)).toBe(true);
    await openTab(page, 'History');
    await expect(getHistoryRows(page).first()).toBeVisible();
  });
}
