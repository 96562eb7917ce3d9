import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { TextColor } from '../../constants/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
