import type { ReactElement, ReactNode } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const HOME_BUTTON_PHONE_WIDTH = 375;
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const DYNAMIC_ISLAND_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

interface PhoneFrameProps {
  children: ReactNode;
}

/** Supplies the safe-area insets of the iPhone that matches the size of the page's body. */
export function PhoneFrame({ children }: PhoneFrameProps): ReactElement {
  const { width, height } = document.body.getBoundingClientRect();
  const insets = width <= HOME_BUTTON_PHONE_WIDTH ? HOME_BUTTON_INSETS : DYNAMIC_ISLAND_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
