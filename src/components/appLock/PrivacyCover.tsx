import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

const LOGO_SIZE = 148;
/** The logo's offset as a fraction of the window height. It does not depend on `children`. */
const LOGO_TOP_FRACTION = 0.26;

interface PrivacyCoverProps {
  /** Fills the space below the app's name. */
  children: ReactNode;
}

/** An opaque screen with the app's logo and name. */
export function PrivacyCover({ children }: PrivacyCoverProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.cover, { backgroundColor: colors.background }]}>
      <LinearGradient
        colors={[colors.tintedSurface, colors.background]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACE.xl + insets.bottom, paddingTop: height * LOGO_TOP_FRACTION },
        ]}
      >
        <Logo size={LOGO_SIZE} />
        <AppText role="heading" variant="title" style={styles.name}>
          Stillair
        </AppText>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  content: { alignItems: 'center', flexGrow: 1, paddingHorizontal: SPACE.xl },
  name: { marginBottom: SPACE.sm, marginTop: SPACE.xl },
});
