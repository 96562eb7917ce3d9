import type { Page } from '@playwright/test';

import { finishMeasurement, openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

async function openWidgets(page: Page) {
  await finishMeasurement(page);
  await openTab(page, 'Settings');
  await pressButton(page, 'Widgets');
}

captureScreen('widgets-fresh', 'row-states', openWidgets);
captureScreen('widgets-no-trend', 'fresh-install', openWidgets);
captureScreen('widgets-stale', 'widget-stale', openWidgets);
captureScreen('widgets-empty', 'no-sensor', openWidgets);

captureScreen('widgets-example', 'no-sensor', async (page) => {
  await openWidgets(page);
  await page.getByRole('radio', { name: 'Fresh' }).click();
});

captureScreen('widgets-help', 'row-states', async (page) => {
  await openWidgets(page);
  await page.getByText(/Tap any widget/).scrollIntoViewIfNeeded();
});
