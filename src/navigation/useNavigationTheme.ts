import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { FONT_FAMILIES, TEXT_STYLES } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';

// Each Inter weight is a family of its own, so fontWeight must not embolden it again.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
      },
      fonts: NAVIGATION_FONTS,
    }),
    [colors, colorScheme],
  );
}

export function getStackScreenOptions({ theme }: { theme: Theme }): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = TEXT_STYLES.heading;
  return {
    headerShadowVisible: false,
    headerTintColor: theme.colors.primary,
    headerTitleAlign: 'center',
    headerTitleStyle: { color: theme.colors.text, fontFamily, fontSize },
  };
}
