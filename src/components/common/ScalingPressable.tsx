import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DURATION_MS, PRESSED_OPACITY, PRESSED_SCALE } from '../../constants/motion';
import { useGateways } from '../../contexts/GatewaysContext';
import { useEasedValue } from '../../hooks/useEasedValue';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalingPressableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  role: Role;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It shrinks while pressed; a radio or checkbox also plays a haptic. */
export function ScalingPressable({
  role,
  onPress,
  style,
  ...pressableProps
}: ScalingPressableProps): ReactElement {
  const { haptics } = useGateways();
  const [isPressed, setIsPressed] = useState(false);
  const scale = useEasedValue(isPressed ? PRESSED_SCALE : 1, DURATION_MS.short);

  function handlePress(): void {
    if (role === 'radio' || role === 'checkbox') {
      haptics.playEffect('selection');
    }
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && styles.pressed, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
});
