import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';
import { MIN_TOUCH_TARGET, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'heading' | 'caption';
  weight?: 'regular' | 'semibold';
}

/** A borderless button for a header, or for a secondary action beside other content. */
export function TextButton({
  label,
  onPress,
  variant = 'heading',
  weight = 'semibold',
}: TextButtonProps): ReactElement {
  return (
    <ScalingPressable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <AppText
        variant={variant}
        weight={weight}
        color="accentText"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
  },
});
