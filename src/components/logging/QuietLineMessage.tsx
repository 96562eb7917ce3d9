import { type ReactElement, useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { useTheme } from '../../contexts/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';
import { QUIET_LINE_DURATION_MS } from '../../services/entries/entryFormService';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface QuietLineMessageProps {
  text: string;
}

/** Confirms a save in place of the Save button, and fades out as its time ends. */
export function QuietLineMessage({ text }: QuietLineMessageProps): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  const [isEnding, setIsEnding] = useState(false);
  const opacity = useEasedValue(isEnding && !isReduceMotionEnabled ? 0 : 1, DURATION_MS.long);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnding(true), QUIET_LINE_DURATION_MS - DURATION_MS.long);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View style={[styles.message, { backgroundColor: colors.accentSurface, opacity }]}>
      <Icon name="checkmark-circle" color="accentText" />
      <AppText
        role="status"
        variant="heading"
        weight="medium"
        color="accentText"
        style={styles.text}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACE.sm,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.md,
  },
  text: { flexShrink: 1 },
});
