import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import type { EntryWithReadings } from '../../domain/entry';
import { formatMovement, summarizeMovement } from '../../domain/movement';
import { formatPressureValue, type PressureUnit } from '../../domain/units';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CompactChart } from '../charts/CompactChart';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

const CHART_SIZE = { width: 120, height: 40 };

interface EntryCardPressureProps extends EntryWithReadings {
  unit: PressureUnit;
}

export function EntryCardPressure({ entry, readings, unit }: EntryCardPressureProps): ReactElement {
  const isLargeText = useIsLargeText();
  const movement = summarizeMovement(readings);
  return (
    <View style={!isLargeText && styles.row}>
      <View style={[styles.text, !isLargeText && styles.textInRow]}>
        {entry.pressureHPa !== null && (
          <AppText weight="semibold">
            {formatPressureValue(entry.pressureHPa, unit)}
            <AppText variant="footnote" weight="medium" color="secondaryText">{` ${unit}`}</AppText>
          </AppText>
        )}
        <View style={styles.movement}>
          <AppText variant="footnote" color="secondaryText">
            {formatMovement(movement, unit)}
          </AppText>
          {movement.isPartial && <Badge label="partial" isMuted />}
        </View>
      </View>
      {readings.length > 0 && <CompactChart readings={readings} {...CHART_SIZE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  text: { gap: SPACE.xxs },
  textInRow: { flex: 1 },
  movement: {
    alignItems: 'center',
    columnGap: SPACE.xs + SPACE.xxs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.xxs,
  },
});
