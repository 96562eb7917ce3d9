import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { addMinutes, type Timestamp } from '../../domain/time';
import type { TimeContext } from '../../domain/timeContext';
import { formatClockTime } from '../../domain/timeFormat';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ScalingPressable } from '../common/ScalingPressable';

const QUICK_OFFSETS = [
  { label: 'Just now', minutes: 0 },
  { label: '30 min ago', minutes: 30 },
  { label: '1 h ago', minutes: 60 },
  { label: '2 h ago', minutes: 120 },
  { label: '4 h ago', minutes: 240 },
  { label: '8 h ago', minutes: 480 },
];

interface QuickTimeGridProps {
  now: Timestamp;
  timeContext: TimeContext;
  /** Receives null for "Just now", which stands for the time of saving. */
  onSelect: (createdAt: Timestamp | null) => void;
}

export function QuickTimeGrid({ now, timeContext, onSelect }: QuickTimeGridProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {QUICK_OFFSETS.map(({ label, minutes }) => {
        const timestamp = addMinutes(now, -minutes);
        const clockTime = formatClockTime(timestamp, timeContext);
        return (
          <ScalingPressable
            key={label}
            role="button"
            aria-label={label}
            accessibilityHint={clockTime}
            onPress={() => onSelect(minutes === 0 ? null : timestamp)}
            style={isLargeText ? styles.fullWidthCell : styles.cell}
          >
            <Card style={styles.card}>
              <AppText weight="semibold" color="accentText" style={styles.text}>
                {label}
              </AppText>
              <AppText variant="caption" color="secondaryText" style={styles.text}>
                {clockTime}
              </AppText>
            </Card>
          </ScalingPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, width: '30%' },
  fullWidthCell: { width: '100%' },
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.lg,
  },
  text: { textAlign: 'center' },
});
