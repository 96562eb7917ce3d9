import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalingPressable } from '../common/ScalingPressable';

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalingPressable
      role="button"
      aria-label={`Remove filter: ${label}`}
      onPress={onRemove}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors.accentSurface }]}>
        <AppText
          variant="caption"
          weight="semibold"
          color="accentText"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
        <Icon name="close" size="sm" color="accentText" />
      </View>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'flex-end', minHeight: MIN_TOUCH_TARGET },
  chip: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
});
