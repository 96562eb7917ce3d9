import { screen } from '@testing-library/react-native';

import { pressButton, setSwitch } from '../actions';
import { renderApp } from '../renderApp';
import {
  createDailySettings,
  getPendingReminders,
  getRowTimes,
  openReminders,
  pickReminderTime,
  renderAppWithPermission,
} from './reminderActions';

async function openRemindersWithHours(hours: number[]) {
  const app = await renderAppWithPermission(createDailySettings(hours));
  await openReminders();
  return app;
}

test('starts with every reminder off', async () => {
  const { fakes } = await renderApp();

  await openReminders();

  expect(screen.getByRole('switch', { name: 'Daily reminders' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Follow-up' })).not.toBeChecked();
  expect(getPendingReminders(fakes)).toEqual([]);
});

test('schedules one morning reminder when first switched on', async () => {
  const { fakes } = await renderApp();
  await openReminders();

  await setSwitch('Daily reminders', true);

  expect(getPendingReminders(fakes)).toEqual(['daily 09:00']);
});

test('switches on times 3 hours apart with one tap', async () => {
  const { fakes } = await renderApp();
  await openReminders();

  await pressButton('Use times 3 hours apart');

  expect(screen.getByRole('switch', { name: 'Daily reminders' })).toBeChecked();
  expect(getPendingReminders(fakes)).toEqual([
    'daily 09:00',
    'daily 12:00',
    'daily 15:00',
    'daily 18:00',
  ]);
});

test('replaces edited rows with the preset', async () => {
  await openRemindersWithHours([8]);
  await pickReminderTime(1, '07:15');

  await pressButton('Use times 3 hours apart');

  expect(getRowTimes()).toEqual(['09:00', '12:00', '15:00', '18:00']);
});

test('adds a time 3 hours after the last one', async () => {
  const { fakes } = await openRemindersWithHours([8]);

  await pressButton('Add a time');

  expect(getPendingReminders(fakes)).toEqual(['daily 08:00', 'daily 11:00']);
});

test('offers no sixth time', async () => {
  await openRemindersWithHours([8, 11, 14, 17]);

  await pressButton('Add a time');

  expect(getRowTimes()).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Add a time' })).toBeNull();
});

test('cancels the notification of a removed time', async () => {
  const { fakes } = await openRemindersWithHours([8, 11, 14]);

  await pressButton('Remove reminder 2');

  expect(getPendingReminders(fakes)).toEqual(['daily 08:00', 'daily 14:00']);
});

test('switches off when the only time is removed', async () => {
  const { fakes } = await openRemindersWithHours([8]);

  await pressButton('Remove reminder 1');

  expect(screen.getByRole('switch', { name: 'Daily reminders' })).not.toBeChecked();
  expect(getPendingReminders(fakes)).toEqual([]);
});

test('cancels every daily notification when switched off', async () => {
  const { fakes } = await openRemindersWithHours([8, 11, 14, 17, 20]);

  await setSwitch('Daily reminders', false);

  expect(getPendingReminders(fakes)).toEqual([]);
});

test('restores the previous times when switched on again', async () => {
  const { fakes } = await openRemindersWithHours([8, 20]);
  await setSwitch('Daily reminders', false);

  await setSwitch('Daily reminders', true);

  expect(getPendingReminders(fakes)).toEqual(['daily 08:00', 'daily 20:00']);
});

test('shows how many trends the times can give', async () => {
  await openRemindersWithHours([8, 11, 15]);

  expect(screen.getByText('Your times can give 1 trend a day')).toBeOnTheScreen();
});

describe('changing a time', () => {
  test('replaces its notification', async () => {
    const { fakes } = await openRemindersWithHours([8, 11]);

    await pickReminderTime(1, '13:45');

    expect(getPendingReminders(fakes)).toEqual(['daily 11:00', 'daily 13:45']);
  });

  test('keeps its picker mounted and in position while it passes another time', async () => {
    await openRemindersWithHours([8, 11]);
    const picker = screen.getByLabelText('Reminder 2');

    await pickReminderTime(2, '08:00');
    await pickReminderTime(2, '07:00');

    expect(picker).toBeOnTheScreen();
    expect(getRowTimes()).toEqual(['08:00', '07:00']);
  });

  test('to the time of another row schedules that time once', async () => {
    const { fakes } = await openRemindersWithHours([8, 11]);

    await pickReminderTime(2, '08:00');

    expect(screen.getByText('Already set')).toBeOnTheScreen();
    expect(getPendingReminders(fakes)).toEqual(['daily 08:00']);
  });

  test('shows the rows in ascending order after a restart', async () => {
    const { restartApp } = await openRemindersWithHours([8, 11]);
    await pickReminderTime(1, '13:45');

    await restartApp();
    await openReminders();

    expect(getRowTimes()).toEqual(['11:00', '13:45']);
  });

  test('shows the stored time again if the write fails', async () => {
    const { fakes } = await openRemindersWithHours([8]);
    fakes.database.shouldFailWrites = true;

    await pickReminderTime(1, '13:45');

    expect(screen.getByText(/Couldn't save that setting/)).toBeOnTheScreen();
    expect(getRowTimes()).toEqual(['08:00']);
  });
});
