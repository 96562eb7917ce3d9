import { Emitter } from './Emitter';
import type { Reminder } from '../../src/domain/reminderSchedule';
import type { NotificationGateway, NotificationPermission } from '../../src/gateways/notifications';

export class FakeNotificationGateway implements NotificationGateway {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  shouldGrantPermission = true;
  shouldFail = false;
  callCount = 0;
  permissionRequestCount = 0;
  /** Keyed by identifier. */
  readonly pendingNotifications = new Map<string, Reminder>();
  private readonly taps = new Emitter();
  readonly subscribeToTaps = this.taps.subscribe;

  async getPermission(): Promise<NotificationPermission> {
    await this.simulateNativeCall();
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    await this.simulateNativeCall();
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') {
      this.permission = this.shouldGrantPermission ? 'granted' : 'denied';
    }
    return this.permission;
  }

  async scheduleNotification(reminder: Reminder): Promise<void> {
    await this.simulateNativeCall();
    this.pendingNotifications.set(reminder.identifier, reminder);
  }

  async cancelNotification(identifier: string): Promise<void> {
    await this.simulateNativeCall();
    this.pendingNotifications.delete(identifier);
  }

  tapNotification(): void {
    this.taps.emit();
  }

  private simulateNativeCall(): Promise<void> {
    this.callCount += 1;
    return this.shouldFail
      ? Promise.reject(new Error('The notification center is unavailable'))
      : Promise.resolve();
  }
}
