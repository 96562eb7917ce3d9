import { getHistoryRows, openTab } from '../fixtures';
import { captureScreen } from './captureScreen';

captureScreen('history-list', 'row-states', async (page) => {
  await openTab(page, 'History');
  await getHistoryRows(page).first().waitFor();
});

captureScreen('history-empty', 'fresh-install', async (page) => {
  await openTab(page, 'History');
  await page.getByText('No entries yet.').waitFor();
});
