import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export const WINDOW_OVERLAY_TEST_ID = 'window-overlay';

interface FakeWindowOverlayProps {
  children: ReactNode;
}

export function FakeWindowOverlay({ children }: FakeWindowOverlayProps): ReactElement {
  return <View testID={WINDOW_OVERLAY_TEST_ID}>{children}</View>;
}
