import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface PictureFrameProps {
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Draws a wallpaper behind `children`. VoiceOver reads the whole as one image. */
export function PictureFrame({ label, style, children }: PictureFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label}>
      <LinearGradient
        colors={[colors.inactiveTrack, colors.raisedSurface]}
        style={[styles.wallpaper, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingVertical: SPACE.lg,
  },
});
