import { screen } from '@testing-library/react-native';

import { moveToBackground, moveToForeground, pressButton, saveEntry, setSwitch } from '../actions';
import { renderApp } from '../renderApp';
import {
  createDailySettings,
  getPendingReminders,
  openReminders,
  renderAppWithPermission,
} from './reminderActions';

const SWITCH_NAMES = ['Daily reminders', 'Follow-up'];
const EXPLANATION = /Notifications are off for Stillair/;

async function denyPermission(switchName = 'Daily reminders') {
  const app = await renderApp();
  app.fakes.notifications.shouldGrantPermission = false;
  await openReminders();
  await setSwitch(switchName, true);
  return app;
}

async function revokePermission() {
  const app = await renderAppWithPermission({ ...createDailySettings([8]), followUpEnabled: true });
  await openReminders();
  await moveToBackground(app.fakes);
  app.fakes.notifications.permission = 'denied';
  await moveToForeground(app.fakes);
  return app;
}

test('requests no permission before a reminder is switched on', async () => {
  const { fakes } = await renderApp();

  await saveEntry({ mood: 3 });
  await openReminders();

  expect(fakes.notifications.permissionRequestCount).toBe(0);
});

test.each(SWITCH_NAMES)('requests permission when %s is switched on', async (name) => {
  const { fakes } = await renderApp();
  await openReminders();

  await setSwitch(name, true);

  expect(fakes.notifications.permissionRequestCount).toBe(1);
});

test.each(SWITCH_NAMES)('returns %s to off with an explanation after a denial', async (name) => {
  await denyPermission(name);

  expect(screen.getByRole('switch', { name })).not.toBeChecked();
  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

test('opens the Settings app from the explanation', async () => {
  const { fakes } = await denyPermission();

  await pressButton('Open Settings');

  expect(fakes.links.systemSettingsOpenCount).toBe(1);
});

test('removes the explanation once notifications are allowed', async () => {
  const { fakes } = await denyPermission();
  await moveToBackground(fakes);
  fakes.notifications.permission = 'granted';

  await moveToForeground(fakes);

  expect(screen.queryByText(EXPLANATION)).toBeNull();
});

test('switches every reminder off when the permission is revoked', async () => {
  const { fakes } = await revokePermission();

  expect(screen.getByRole('switch', { name: 'Daily reminders' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Follow-up' })).not.toBeChecked();
  expect(getPendingReminders(fakes)).toEqual([]);
});

test('still explains a revoked permission after a restart', async () => {
  const { restartApp } = await revokePermission();

  await restartApp();
  await openReminders();

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

test('returns the switch to off with a banner if the request fails', async () => {
  const { fakes } = await renderApp();
  await openReminders();
  fakes.notifications.shouldFail = true;

  await setSwitch('Follow-up', true);

  expect(screen.getByRole('switch', { name: 'Follow-up' })).not.toBeChecked();
  expect(screen.getByText(/Couldn't turn on reminders/)).toBeOnTheScreen();
});
