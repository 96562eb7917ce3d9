import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentFill } from './AccentFill';
import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio' | 'button';
  /** The state of a checkbox or radio. */
  isChecked?: boolean;
  onPress: () => void;
}

/** Its touch target includes the vertical gap, so a wrapping row of chips needs only `columnGap`. */
export function Chip({ label, role, isChecked, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isButton = role === 'button';
  const uncheckedColor = isButton ? 'accentText' : 'text';
  return (
    <ScalingPressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isButton
            ? {
                backgroundColor: colors.accentSurface,
                borderColor: colors.accentBorder,
                borderWidth: BORDER_WIDTH,
              }
            : { backgroundColor: colors.raisedSurface },
        ]}
      >
        {isChecked && <AccentFill />}
        <AppText
          weight={isButton ? 'semibold' : 'medium'}
          color={isChecked ? 'onAccentText' : uncheckedColor}
        >
          {label}
        </AppText>
      </View>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET - 2 * SPACE.xs,
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
  },
});
