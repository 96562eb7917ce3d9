import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import type { TextColor } from '../../constants/colors';
import { MIN_TOUCH_TARGET } from '../../constants/layout';

interface IconButtonProps {
  label: string;
  icon: IconName;
  color: TextColor;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ label, icon, color, onPress, style }: IconButtonProps): ReactElement {
  return (
    <ScalingPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
  },
});
