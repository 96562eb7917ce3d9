import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SettingsRow, type SettingsRowContent } from './SettingsRow';
import { SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalingPressable } from '../common/ScalingPressable';

interface LinkRowProps extends SettingsRowContent {
  value?: string;
  onPress: () => void;
}

export function LinkRow({ value, onPress, ...content }: LinkRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScalingPressable
      role="button"
      aria-label={value === undefined ? content.label : `${content.label}, ${value}`}
      accessibilityHint={content.description}
      onPress={onPress}
    >
      <SettingsRow {...content}>
        <View style={styles.accessory}>
          {value !== undefined && (
            <AppText
              color="secondaryText"
              maxFontSizeMultiplier={isLargeText ? undefined : COMPACT_MAX_FONT_SCALE}
            >
              {value}
            </AppText>
          )}
          {!isLargeText && <Icon name="chevron-forward" color="secondaryText" />}
        </View>
      </SettingsRow>
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  accessory: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xxs },
});
