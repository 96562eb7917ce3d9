import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendArrow } from './TrendArrow';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { type Trend, TREND_LABELS } from '../../domain/trend';
import { AppText } from '../common/AppText';

interface TrendBadgeProps {
  trend: Trend;
  /** Defaults to whether `trend` is unknown. */
  isMuted?: boolean;
  allowFontScaling?: boolean;
}

/** Rising and falling share one color, since neither is good or bad. */
export function TrendBadge({
  trend,
  isMuted = trend === 'unknown',
  allowFontScaling = true,
}: TrendBadgeProps): ReactElement {
  const { colors } = useTheme();
  const color = isMuted ? 'secondaryText' : 'accentText';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: isMuted ? colors.raisedSurface : colors.accentSurface },
      ]}
    >
      <TrendArrow trend={trend} color={color} />
      <AppText
        variant="caption"
        weight="semibold"
        color={color}
        allowFontScaling={allowFontScaling}
        style={styles.label}
      >
        {TREND_LABELS[trend]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + SPACE.xxs,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
