import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ScreenScrollView } from './ScreenScrollView';
import { TextButton } from './TextButton';
import { SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { useOpenNowRequest } from '../../hooks/useOpenNowRequest';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A native page sheet. It closes on Done, on a downward swipe and when its screen loses focus. */
export function Sheet({ title, isVisible, onClose, children }: SheetProps): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
  // A sheet over Now gets no blur event when Now is opened.
  useOpenNowRequest(onClose);

  return (
    <Modal
      visible={isVisible}
      presentationStyle="pageSheet"
      animationType={isReduceMotionEnabled ? 'none' : 'slide'}
      allowSwipeDismissal
      onRequestClose={onClose}
    >
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="subtitle"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <TextButton label="Done" onPress={onClose} />
        </View>
        <ScreenScrollView contentContainerStyle={{ paddingBottom: SPACE.lg + insets.bottom }}>
          {children}
        </ScreenScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: SPACE.xs,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.md,
    paddingTop: SPACE.md,
  },
  title: { flex: 1 },
});
