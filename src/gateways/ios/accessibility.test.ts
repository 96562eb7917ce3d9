import { AccessibilityInfo } from 'react-native';

import { iosAccessibilityGateway } from './accessibility';

test('queues an announcement behind current speech', () => {
  iosAccessibilityGateway.announceMessage('Noted.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Noted.', {
    queue: true,
  });
});

test('emits the current Reduce Motion setting on subscription', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);

  const isEnabled = await new Promise((resolve) =>
    iosAccessibilityGateway.observeReduceMotion(resolve),
  );

  expect(isEnabled).toBe(true);
});
