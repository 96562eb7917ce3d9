import { screen } from '@testing-library/react-native';

import { openEntryDetail, openTab, pressButton, runAction, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';
import { createDailySettings, renderAppWithPermission } from './reminderActions';

test('gives every reminder the same text, with nothing from the log', async () => {
  const { fakes } = await renderAppWithPermission({
    ...createDailySettings([8]),
    followUpEnabled: true,
  });
  const expectedText = { title: 'Stillair', body: 'Time for a pressure reading.' };

  await saveEntry({ mood: 1, tags: ['Headache'], note: 'aura' });

  expect([...fakes.notifications.pendingNotifications.values()]).toMatchObject([
    expectedText,
    expectedText,
  ]);
});

test('opens Now from another tab when a reminder is tapped', async () => {
  const { fakes } = await renderApp();
  await openTab('Settings');

  await runAction(() => fakes.notifications.tapNotification());

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});

test('opens Now from a modal screen when a reminder is tapped', async () => {
  const { fakes } = await renderApp({ entries: [createEntry(NOW)] });
  await openEntryDetail();
  await pressButton('Edit');

  await runAction(() => fakes.notifications.tapNotification());

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});

test('opens Reminders from the explanation sheet on Now', async () => {
  await renderApp();
  await pressButton('About these readings');

  await pressButton('Set up reminders');

  expect(screen.getByRole('switch', { name: 'Daily reminders' })).toBeOnTheScreen();
  expect(screen.queryByText('Set up reminders', { includeHiddenElements: true })).toBeNull();
});
