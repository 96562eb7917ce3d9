import { deleteAllData, enterConfirmation } from '../deleteAllActions';
import { captureScreen } from './captureScreen';
import { openTab, pressButton } from '../fixtures';

function captureDeletion(name: string, scenario: string, expectedText: string) {
  captureScreen(name, scenario, async (page) => {
    await deleteAllData(page);
    await page.getByText(expectedText).waitFor();
  });
}

captureScreen('delete-all', 'health-partial', (page) => enterConfirmation(page, 'DEL'));
captureScreen('delete-all-confirmed', 'sample-log', (page) => enterConfirmation(page, 'DELETE'));
captureScreen('delete-all-empty-log', 'no-sensor', (page) => enterConfirmation(page, ''));

captureDeletion('delete-all-running', 'health-slow', '50%');
captureDeletion('delete-all-done', 'health-on', 'Your log was deleted');
captureDeletion('delete-all-health-failure', 'health-delete-failure', 'Your log was deleted');
captureDeletion('delete-all-health-denied', 'health-revoked', 'Your log was deleted');
captureDeletion('delete-all-failure', 'write-failure', "Couldn't delete your data");

captureScreen('delete-all-count-failure', 'delete-all-count-failure', async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  await page.getByText("Couldn't count your data").waitFor();
});
