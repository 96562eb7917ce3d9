import { openTab, pressButton } from '../fixtures';
import { captureScreen } from './captureScreen';

for (const scenario of ['lock-face-id', 'lock-touch-id', 'lock-passcode', 'lock-failed']) {
  captureScreen(scenario, scenario, (page) => page.getByText('Your log is locked').waitFor());
}

captureScreen('lock-privacy-cover', 'lock-unlocked', async (page) => {
  await pressButton(page, 'About these readings');
  await page.evaluate(() => globalThis.stillairFakes.lifecycle.setState('inactive'));
});

captureScreen('lock-setting-on', 'lock-unlocked', (page) => openTab(page, 'Settings'));

captureScreen('lock-no-passcode', 'lock-no-passcode', (page) => openTab(page, 'Settings'));
