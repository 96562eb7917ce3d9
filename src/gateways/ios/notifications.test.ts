import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { iosNotificationGateway } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const REMINDER = { identifier: 'reminder', title: 'Title', body: 'Body' };

beforeEach(() => jest.clearAllMocks());

test('reads the permission without requesting it', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: 'undetermined' });

  expect(await iosNotificationGateway.getPermission()).toBe('undetermined');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('requests alerts and sounds, but no badge', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ status: 'denied' });

  expect(await iosNotificationGateway.requestPermission()).toBe('denied');
  expect(requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test('schedules a daily reminder by hour and minute', async () => {
  await iosNotificationGateway.scheduleNotification({
    ...REMINDER,
    trigger: { type: 'daily', minuteOfDay: 13 * 60 + 45 },
  });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'daily', hour: 13, minute: 45 },
  });
});

test('schedules a single reminder by date', async () => {
  const dueAt = '2027-01-09T12:41:00.000Z';

  await iosNotificationGateway.scheduleNotification({
    ...REMINDER,
    trigger: { type: 'once', dueAt },
  });

  expect(scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ trigger: { type: 'date', date: new Date(dueAt) } }),
  );
});

test('cancels by identifier', async () => {
  await iosNotificationGateway.cancelNotification('reminder');

  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
});

test('reports a notification response as a tap', () => {
  const listener = jest.fn();
  iosNotificationGateway.subscribeToTaps(listener);
  const [emitResponse] = jest.mocked(addNotificationResponseReceivedListener).mock.lastCall;

  emitResponse({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes the response listener on unsubscribe', () => {
  const remove = jest.fn();
  jest.mocked(addNotificationResponseReceivedListener).mockReturnValue({ remove });
  const unsubscribe = iosNotificationGateway.subscribeToTaps(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
