// On import, this library contacts Expo's push service only if the app has ever called
// getExpoPushTokenAsync or setAutoServerRegistrationEnabledAsync. The app must call neither.
import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type { ReminderTrigger } from '../../domain/reminderSchedule';
import { MINUTES_PER_HOUR } from '../../domain/time';
import type { NotificationGateway } from '../notifications';

function toTriggerInput(trigger: ReminderTrigger): NotificationTriggerInput {
  if (trigger.type === 'once') {
    return { type: SchedulableTriggerInputTypes.DATE, date: new Date(trigger.dueAt) };
  }
  return {
    type: SchedulableTriggerInputTypes.DAILY,
    hour: Math.floor(trigger.minuteOfDay / MINUTES_PER_HOUR),
    minute: trigger.minuteOfDay % MINUTES_PER_HOUR,
  };
}

export const iosNotificationGateway: NotificationGateway = {
  async getPermission() {
    const { status } = await getPermissionsAsync();
    return status;
  },

  async requestPermission() {
    const { status } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status;
  },

  async scheduleNotification({ identifier, title, body, trigger }) {
    await scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: toTriggerInput(trigger),
    });
  },

  cancelNotification: (identifier) => cancelScheduledNotificationAsync(identifier),

  subscribeToTaps(listener) {
    const subscription = addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
