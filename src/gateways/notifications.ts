import type { Unsubscribe } from './subscription';
import type { Reminder } from '../domain/reminderSchedule';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Local notifications. One that is due while the app is open is not shown. */
export interface NotificationGateway {
  /** Never shows a prompt. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification that has the same identifier. */
  scheduleNotification(reminder: Reminder): Promise<void>;
  /** Does nothing if no pending notification has `identifier`. */
  cancelNotification(identifier: string): Promise<void>;
  subscribeToTaps(listener: () => void): Unsubscribe;
}
