import type { Page } from '@playwright/test';

import { openScenario, test } from '../fixtures';

/** Registers a test that opens `scenario`, runs `reachState` and writes screenshots/<size>-<theme>/<name>.png. */
export function captureScreen(
  name: string,
  scenario: string,
  reachState: (page: Page) => Promise<unknown>,
) {
  test(name, async ({ page }, { project }) => {
    await openScenario(page, scenario);
    await reachState(page);
    // Lets a pressed control return to its resting style.
    await page.clock.runFor(100);
    await page.screenshot({
      path: `screenshots/${project.name}/${name}.png`,
      animations: 'disabled',
    });
  });
}
