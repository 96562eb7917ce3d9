import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemePreview } from './ThemePreview';
import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { APPEARANCE_NAMES, type AppearancePreference } from '../../domain/settings';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalingPressable } from '../common/ScalingPressable';

interface AppearanceOptionProps {
  preference: AppearancePreference;
  isSelected: boolean;
  onPress: () => void;
}

export function AppearanceOption({
  preference,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalingPressable
      role="radio"
      aria-label={APPEARANCE_NAMES[preference]}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.outline, isSelected && { borderColor: colors.accent }]}>
        <ThemePreview preference={preference} />
      </View>
      <AppText weight="medium" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {APPEARANCE_NAMES[preference]}
      </AppText>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size="lg"
        color={isSelected ? 'accentText' : 'secondaryText'}
      />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', flex: 1, gap: SPACE.sm },
  outline: {
    alignSelf: 'stretch',
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
    borderWidth: 2 * BORDER_WIDTH,
    padding: SPACE.xxs,
  },
});
