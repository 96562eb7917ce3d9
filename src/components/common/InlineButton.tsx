import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';
import { MIN_TOUCH_TARGET, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';

interface InlineButtonProps {
  label: string;
  onPress: () => void;
}

/** A small borderless button for a secondary action beside other content. */
export function InlineButton({ label, onPress }: InlineButtonProps): ReactElement {
  return (
    <ScalingPressable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <AppText
        variant="caption"
        weight="semibold"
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
    paddingHorizontal: SPACE.xs,
  },
});
