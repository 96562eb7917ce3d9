import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { type Rating, RATINGS } from '../../domain/entry';

const SEGMENT_SIZE = { width: 10, height: 5 };

interface ConditionMeterProps {
  condition: Rating;
}

export function ConditionMeter({ condition }: ConditionMeterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.meter}>
      {RATINGS.map((step) => (
        <View
          key={step}
          style={[
            styles.segment,
            { backgroundColor: step <= condition ? colors.chartLine : colors.inactiveTrack },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: SPACE.xxs },
  segment: { borderRadius: RADIUS.full, ...SEGMENT_SIZE },
});
