import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { ScreenScrollView } from './ScreenScrollView';
import { SPACE } from '../../constants/layout';

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface FormLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

/**
 * Keeps `footer` in view on every screen size. It is pinned below the scrolling content; while the
 * keyboard would cover it there, it follows the content, which is scrolled to its end.
 */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFooterInline = useIsFocused() && isKeyboardVisible;
  useScrollToTop(scrollView);

  function handleContentSizeChange(): void {
    if (isFooterInline) {
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={styles.content}
      >
        {children}
        {isFooterInline && <View style={styles.footer}>{footer}</View>}
      </ScreenScrollView>
      {!isFooterInline && <View style={[styles.footer, styles.pinnedFooter]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingBottom: 0, paddingTop: 0 },
  footer: { gap: SPACE.sm, paddingBottom: SPACE.md },
  pinnedFooter: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
