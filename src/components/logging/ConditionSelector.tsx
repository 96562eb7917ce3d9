import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RatingSelectorProps } from './MoodSelector';
import { MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { type Rating, RATINGS } from '../../domain/entry';
import { formatCondition } from '../../domain/entryDescription';
import { AccentFill } from '../common/AccentFill';
import { AppText } from '../common/AppText';
import { ScalingPressable } from '../common/ScalingPressable';

const ENDPOINT_LABELS: Partial<Record<Rating, string>> = { 1: 'Poor', 5: 'Good' };

export function ConditionSelector({
  role,
  selectedRatings,
  onToggle,
}: RatingSelectorProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {RATINGS.map((condition) => {
        const isSelected = selectedRatings.includes(condition);
        const endpointLabel = ENDPOINT_LABELS[condition];
        return (
          <ScalingPressable
            key={condition}
            role={role}
            aria-label={formatCondition(condition)}
            aria-checked={isSelected}
            accessibilityHint={endpointLabel}
            onPress={() => onToggle(condition)}
            style={[styles.step, { backgroundColor: colors.raisedSurface }]}
          >
            {isSelected && <AccentFill />}
            <AppText weight="semibold" color={isSelected ? 'onAccentText' : 'text'}>
              {condition}
            </AppText>
            {endpointLabel && (
              <AppText
                variant="micro"
                color={isSelected ? 'onAccentText' : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.endpointLabel}
              >
                {endpointLabel}
              </AppText>
            )}
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  step: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    overflow: 'hidden',
  },
  endpointLabel: { marginTop: -SPACE.xxs },
});
