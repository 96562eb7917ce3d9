import { screen } from '@testing-library/react-native';

import { PALETTES } from '../../src/constants/colors';
import { openTab, pressButton, pressControl, runAction } from '../actions';
import type { DeviceOptions } from '../createDevice';
import { renderApp } from '../renderApp';

async function openAppearanceScreen(options?: DeviceOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton(/^Appearance/);
  return app;
}

test('selects System by default', async () => {
  await openAppearanceScreen();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('System');
});

test('applies Light at once on a dark phone', async () => {
  await openAppearanceScreen();

  await pressControl('radio', 'Light');

  expect(screen.getByText('Dark')).toHaveStyle({ color: PALETTES.light.text });
});

test('keeps Dark when the phone turns light', async () => {
  const { fakes } = await openAppearanceScreen();
  await pressControl('radio', 'Dark');

  await runAction(() => fakes.appearance.setSystemColorScheme('light'));

  expect(screen.getByText('Light')).toHaveStyle({ color: PALETTES.dark.text });
});

test('follows the phone again after System is selected', async () => {
  await openAppearanceScreen({ settings: { appearance: 'light' } });

  await pressControl('radio', 'System');

  expect(screen.getByText('Dark')).toHaveStyle({ color: PALETTES.dark.text });
});

test('keeps the choice after a restart', async () => {
  const { restartApp } = await openAppearanceScreen();
  await pressControl('radio', 'Light');

  await restartApp();
  await openTab('Settings');

  expect(screen.getByRole('button', { name: 'Appearance, Light' })).toBeOnTheScreen();
});

test('keeps the previous choice and says so when the write fails', async () => {
  const { fakes } = await openAppearanceScreen();
  fakes.database.shouldFailWrites = true;

  await pressControl('radio', 'Light');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.getByText(/Couldn't save that setting/)).toBeOnTheScreen();
});
