import { screen } from '@testing-library/react-native';

import type { AuthenticationMethod } from '../../src/gateways/authentication';
import { openTab, pressButton, reopenApp, selectMood, setSwitch } from '../actions';
import { renderApp } from '../renderApp';
import { closePrompt, queryLockScreen, renderUnlockedApp } from './appLockActions';

const SWITCH_NAME = /^Lock with/;

function getLockSwitch() {
  return screen.getByRole('switch', { name: SWITCH_NAME });
}

async function openSettingsWithLockOff(method: AuthenticationMethod = 'faceId') {
  const app = await renderApp({
    configureFakes: ({ authentication }) => {
      authentication.method = method;
      authentication.defaultOutcome = null;
    },
  });
  await openTab('Settings');
  return app;
}

test('logs a mood in two taps on first launch, with no prompt', async () => {
  const { fakes, sqlite } = await renderApp();

  await selectMood(4);
  await pressButton('Save');

  expect(sqlite.selectRows('SELECT mood FROM entries')).toEqual([{ mood: 4 }]);
  expect(fakes.authentication.promptCount).toBe(0);
});

test.each([
  ['faceId', 'Lock with Face ID'],
  ['touchId', 'Lock with Touch ID'],
  ['passcode', 'Lock with passcode'],
] as const)('labels the switch for %s as "%s"', async (method, name) => {
  await openSettingsWithLockOff(method);

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('locks the next launch once the owner has switched it on', async () => {
  const { fakes, restartApp } = await openSettingsWithLockOff();
  await setSwitch(SWITCH_NAME, true);
  await closePrompt(fakes, 'succeeded');

  await restartApp();

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('no longer locks once the owner has switched it off', async () => {
  const { fakes } = await renderUnlockedApp();
  await openTab('Settings');
  await setSwitch(SWITCH_NAME, false);
  await closePrompt(fakes, 'succeeded');

  await reopenApp(fakes);

  expect(queryLockScreen()).toBeNull();
});

test('shows the switch as on while its prompt is open', async () => {
  await openSettingsWithLockOff();

  await setSwitch(SWITCH_NAME, true);

  expect(getLockSwitch()).toBeChecked();
});

test.each(['canceled', 'failed'] as const)('stays off after a %s prompt', async (outcome) => {
  const { fakes } = await openSettingsWithLockOff();

  await setSwitch(SWITCH_NAME, true);
  await closePrompt(fakes, outcome);

  expect(getLockSwitch()).not.toBeChecked();
});

test.each(['canceled', 'failed'] as const)('stays on after a %s prompt', async (outcome) => {
  const { fakes } = await renderUnlockedApp();
  await openTab('Settings');

  await setSwitch(SWITCH_NAME, false);
  await closePrompt(fakes, outcome);

  expect(getLockSwitch()).toBeChecked();
});

test('shows a banner after a failed prompt', async () => {
  const { fakes } = await openSettingsWithLockOff();

  await setSwitch(SWITCH_NAME, true);
  await closePrompt(fakes, 'failed');

  expect(screen.getByText(/Couldn't confirm it's you/)).toBeOnTheScreen();
});

test('stays off if the setting cannot be stored', async () => {
  const { fakes } = await openSettingsWithLockOff();
  fakes.database.shouldFailWrites = true;

  await setSwitch(SWITCH_NAME, true);
  await closePrompt(fakes, 'succeeded');

  expect(getLockSwitch()).not.toBeChecked();
});

test('is disabled with an explanation on a phone without a passcode', async () => {
  await openSettingsWithLockOff('none');

  expect(getLockSwitch()).toHaveProp('disabled', true);
  expect(screen.getByText(/First set an iPhone passcode/)).toBeOnTheScreen();
});

test('is enabled on return from setting a passcode', async () => {
  const { fakes } = await openSettingsWithLockOff('none');
  fakes.authentication.method = 'passcode';

  await reopenApp(fakes);

  expect(getLockSwitch()).toHaveProp('disabled', false);
});
