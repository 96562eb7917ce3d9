import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { ScalingPressable } from '../common/ScalingPressable';

/** Fits a day with two rows of dots. */
const MIN_CELL_HEIGHT = 50;

interface CalendarCellProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A selectable day or month. */
export function CalendarCell({
  label,
  isSelected,
  onPress,
  style,
  children,
}: CalendarCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalingPressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
        style,
      ]}
    >
      {children}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    flexGrow: 1,
    minHeight: MIN_CELL_HEIGHT,
    paddingVertical: SPACE.xxs,
  },
});
