import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';

/** Returns a value that eases to each new `target`, or jumps to it under Reduce Motion. */
export function useEasedValue(target: number, durationMs: number): Animated.Value {
  const { isReduceMotionEnabled } = useTheme();
  const [value] = useState(() => new Animated.Value(target));
  const previousTarget = useRef(target);

  useEffect(() => {
    if (previousTarget.current === target) {
      return;
    }
    previousTarget.current = target;
    if (isReduceMotionEnabled) {
      value.setValue(target);
      return;
    }
    Animated.timing(value, {
      toValue: target,
      duration: durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [durationMs, isReduceMotionEnabled, target, value]);

  return value;
}
