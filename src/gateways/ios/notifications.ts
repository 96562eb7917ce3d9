import type { NotificationGateway } from '../notifications';

export const iosNotificationGateway: NotificationGateway = { subscribeToTaps: () => () => {} };
