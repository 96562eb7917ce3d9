import type { NotificationGateway } from '../../src/gateways/notifications';

export class FakeNotificationGateway implements NotificationGateway {
  subscribeToTaps() {
    return () => {};
  }
}
