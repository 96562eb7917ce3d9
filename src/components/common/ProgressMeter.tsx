import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { BUTTON_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Card style={styles.card}>
        <View style={styles.labels}>
          <AppText weight="medium" style={styles.label}>
            {label}
          </AppText>
          <AppText color="secondaryText">{`${percent}%`}</AppText>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.inactiveTrack }]}>
          <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as the button that it replaces, so that nothing around it moves.
  card: {
    gap: SPACE.xs,
    justifyContent: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingBottom: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  labels: { flexDirection: 'row', gap: SPACE.md },
  label: { flex: 1 },
  bar: { borderRadius: RADIUS.full, height: SPACE.xs },
});
