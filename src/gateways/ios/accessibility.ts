import { AccessibilityInfo } from 'react-native';

import type { AccessibilityGateway } from '../accessibility';

export const iosAccessibilityGateway: AccessibilityGateway = {
  // Queued, so that VoiceOver's feedback for the pressed control does not interrupt the message.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  observeReduceMotion(listener) {
    void AccessibilityInfo.isReduceMotionEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
  },
};
