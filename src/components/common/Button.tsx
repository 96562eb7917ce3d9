import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AccentFill } from './AccentFill';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import type { TextColor } from '../../constants/colors';
import { BORDER_WIDTH, BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const LABEL_COLORS = {
  primary: 'onAccentText',
  secondary: 'text',
  highlighted: 'accentText',
  destructive: 'destructiveText',
} as const satisfies Record<string, TextColor>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const labelColor = isDisabled ? 'secondaryText' : LABEL_COLORS[variant];
  const hasAccentFill = variant === 'primary' && !isDisabled;
  return (
    <ScalingPressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        !hasAccentFill && {
          backgroundColor: isDisabled ? colors.raisedSurface : colors.surface,
          borderColor: variant === 'highlighted' ? colors.accentBorder : colors.cardBorder,
          borderWidth: BORDER_WIDTH,
        },
        style,
      ]}
    >
      {hasAccentFill && <AccentFill />}
      {icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={variant === 'primary' ? 'heading' : 'body'}
        weight="semibold"
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    overflow: 'hidden',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
