import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { AccentFill } from '../common/AccentFill';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalingPressable } from '../common/ScalingPressable';

interface FilterButtonProps {
  selectedCount: number;
  onPress: () => void;
}

export function FilterButton({ selectedCount, onPress }: FilterButtonProps): ReactElement {
  const { colors } = useTheme();
  const isActive = selectedCount > 0;
  return (
    <ScalingPressable
      role="button"
      aria-label={isActive ? `Filters, ${selectedCount} active` : 'Filters'}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.raisedSurface }]}
    >
      {isActive && <AccentFill />}
      <Icon name="options-outline" color={isActive ? 'onAccentText' : 'text'} />
      {isActive && (
        <AppText
          weight="semibold"
          color="onAccentText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {selectedCount}
        </AppText>
      )}
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACE.xs,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
  },
});
