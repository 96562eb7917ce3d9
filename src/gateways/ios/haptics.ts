import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect, HapticsGateway } from '../haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const iosHapticsGateway: HapticsGateway = {
  // No caller awaits an effect, so its rejection would be unhandled.
  playEffect: (effect) => void EFFECT_PLAYERS[effect]().catch(() => undefined),
};
