import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ScalingPressable } from './ScalingPressable';
import { BORDER_WIDTH, MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View
        style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.cardBorder }]}
      />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalingPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.inactiveTrack }]}>
              <AppText
                variant="caption"
                weight="semibold"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  // The track is shorter than the touch targets that cover it.
  track: {
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    bottom: SPACE.xs,
    left: 0,
    position: 'absolute',
    right: 0,
    top: SPACE.xs,
  },
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingVertical: SPACE.sm },
  segment: {
    borderRadius: RADIUS.tile,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
});
