import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { TextColor } from '../../constants/colors';
import { ICON_SIZE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: TextColor;
}

/** A decorative glyph. The enclosing control carries the accessibility label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={ICON_SIZE[size]} color={colors[color]} aria-hidden />;
}
