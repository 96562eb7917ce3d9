import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { ScreenScrollView } from './ScreenScrollView';
import { SPACE } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';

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
 * Keeps `footer` reachable on every screen size. It is pinned below the scrolling content, and
 * follows the content instead while the keyboard would cover it or large text would make it cover
 * the content.
 */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [pinnedFooterHeight, setPinnedFooterHeight] = useState(0);
  const isLargeText = useIsLargeText();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPinnedFooterCovered = useIsFocused() && isKeyboardVisible && !isLargeText;
  const isFooterInline = isPinnedFooterCovered || isLargeText;
  useScrollToTop(scrollView);

  function revealFooter(): void {
    if (isPinnedFooterCovered) {
      scrollView.current?.scrollToEnd();
    }
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
        {isFooterInline && (
          <View onLayout={revealFooter} style={styles.footer}>
            {footer}
          </View>
        )}
      </ScreenScrollView>
      {!isFooterInline && (
        <View
          onLayout={(event) => setPinnedFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, styles.pinnedFooter]}
        >
          {footer}
        </View>
      )}
      {/* The scroll view must keep its frame, because its keyboard inset is not recalculated. */}
      {isPinnedFooterCovered && <View style={{ height: pinnedFooterHeight }} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingBottom: 0, paddingTop: 0 },
  footer: { gap: SPACE.sm, paddingBottom: SPACE.md },
  pinnedFooter: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
