import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  moveToBackground,
  moveToForeground,
  openTab,
  pickEntryTime,
  saveEntry,
  setSwitch,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { deleteAllData } from '../deleteAll/deleteAllActions';
import { renderApp } from '../renderApp';
import {
  createDailySettings,
  getPendingReminders,
  openReminders,
  renderAppWithPermission,
} from './reminderActions';

test('is due 3 hours after a save', async () => {
  const { fakes } = await renderApp();
  await openReminders();
  await setSwitch('Follow-up', true);
  await openTab('Now');

  await saveEntry({ mood: 3 });

  expect(getPendingReminders(fakes)).toEqual(['once 12:41']);
});

test('counts from the time of saving for a backdated entry', async () => {
  const { fakes } = await renderAppWithPermission({ followUpEnabled: true });
  await pickEntryTime(getTimeBeforeNow({ hours: 2 }));

  await saveEntry({ mood: 3 });

  expect(getPendingReminders(fakes)).toEqual(['once 12:41']);
});

test('is kept only for the latest save', async () => {
  const { fakes } = await renderAppWithPermission({ followUpEnabled: true });
  await saveEntry({ mood: 3 });
  await advanceTime(4 * 60_000);

  await saveEntry({ mood: 4 });

  expect(getPendingReminders(fakes)).toEqual(['once 12:45']);
});

test('is canceled by a save whose follow-up would be due at night', async () => {
  const { fakes } = await renderAppWithPermission(
    { followUpEnabled: true, lastEntrySavedAt: '2027-01-09T18:00:00.000Z' },
    { now: '2027-01-09T19:30:00.000Z' },
  );

  await saveEntry({ mood: 3 });

  expect(getPendingReminders(fakes)).toEqual([]);
});

test('is canceled when a change of time zone moves it into the night', async () => {
  const { fakes } = await renderAppWithPermission({ followUpEnabled: true, lastEntrySavedAt: NOW });
  await moveToBackground(fakes);
  fakes.locale.setTimeZone('Pacific/Auckland');

  await moveToForeground(fakes);

  expect(getPendingReminders(fakes)).toEqual([]);
});

test('is omitted within 30 minutes of a daily reminder', async () => {
  const { fakes } = await renderAppWithPermission({
    ...createDailySettings([13]),
    followUpEnabled: true,
  });

  await saveEntry({ mood: 3 });

  expect(getPendingReminders(fakes)).toEqual(['daily 13:00']);
});

test('is canceled when switched off, while the daily reminders stay', async () => {
  const { fakes } = await renderAppWithPermission({
    ...createDailySettings([8]),
    followUpEnabled: true,
    lastEntrySavedAt: NOW,
  });
  await openReminders();

  await setSwitch('Follow-up', false);

  expect(getPendingReminders(fakes)).toEqual(['daily 08:00']);
});

test('is canceled when switched off during a slow scheduling call', async () => {
  const { fakes } = await renderAppWithPermission({ followUpEnabled: true });
  const scheduleNotification = fakes.notifications.scheduleNotification.bind(fakes.notifications);
  fakes.notifications.scheduleNotification = async (reminder) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await scheduleNotification(reminder);
  };
  await saveEntry({ mood: 3 });
  await openReminders();

  await setSwitch('Follow-up', false);
  await advanceTime(1000);

  expect(getPendingReminders(fakes)).toEqual([]);
});

test('is canceled by Delete all, while the daily reminders stay', async () => {
  const { fakes } = await renderAppWithPermission({
    ...createDailySettings([8]),
    followUpEnabled: true,
  });
  await saveEntry({ mood: 3 });

  await deleteAllData();

  expect(getPendingReminders(fakes)).toEqual(['daily 08:00']);
});

test('causes no notification call on Save while it is off', async () => {
  const { fakes } = await renderApp();
  fakes.notifications.callCount = 0;

  await saveEntry({ mood: 3 });

  expect(fakes.notifications.callCount).toBe(0);
});

describe('when scheduling fails', () => {
  async function saveEntryWithFailingNotifications() {
    const app = await renderAppWithPermission({ followUpEnabled: true });
    app.fakes.notifications.shouldFail = true;
    await saveEntry({ mood: 3 });
    return app;
  }

  test('the entry is stored', async () => {
    const { sqlite } = await saveEntryWithFailingNotifications();

    expect(sqlite.selectRows('SELECT mood FROM entries')).toEqual([{ mood: 3 }]);
  });

  test('a banner reports it', async () => {
    await saveEntryWithFailingNotifications();

    expect(screen.getByText(/Couldn't update your reminders/)).toBeOnTheScreen();
  });

  test('the next return to the foreground retries it', async () => {
    const { fakes } = await saveEntryWithFailingNotifications();
    await moveToBackground(fakes);
    fakes.notifications.shouldFail = false;

    await moveToForeground(fakes);

    expect(getPendingReminders(fakes)).toEqual(['once 12:41']);
  });
});
