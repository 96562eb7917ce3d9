import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import {
  ENTRY_WINDOW_HOURS,
  formatMovement,
  OVERVIEW_WINDOW_HOURS,
  summarizeMovement,
} from '../../domain/movement';
import { getWindowEndingAt } from '../../domain/time';
import { getEntryTimeContext } from '../../domain/timeContext';
import { useSetting } from '../../hooks/useSetting';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { EntryDetail } from '../../services/history/historyService';
import { DetailChart } from '../charts/DetailChart';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const WINDOW_OPTIONS = [ENTRY_WINDOW_HOURS, OVERVIEW_WINDOW_HOURS].map((hours) => ({
  value: hours,
  label: `${hours} h`,
}));

interface EntryChartCardProps {
  detail: EntryDetail;
}

export function EntryChartCard({ detail }: EntryChartCardProps): ReactElement {
  const unit = useSetting('unit');
  const timeContext = getEntryTimeContext(detail.entry, useTimeContext());
  const [windowHours, setWindowHours] = useState(ENTRY_WINDOW_HOURS);
  const isOverview = windowHours === OVERVIEW_WINDOW_HOURS;
  const readings = isOverview ? detail.overviewReadings : detail.readings;
  const movement = summarizeMovement(readings, windowHours);

  return (
    <Card isTinted style={styles.card}>
      <View style={styles.row}>
        <SegmentedControl
          label="Chart span"
          options={WINDOW_OPTIONS}
          value={windowHours}
          onChange={setWindowHours}
        />
        <AppText variant="caption" weight="semibold">
          {formatMovement(movement, unit)}
        </AppText>
      </View>
      {readings.length === 0 ? (
        <AppText variant="caption" color="secondaryText" style={styles.emptyText}>
          {`No readings were taken in the ${windowHours} hours before this entry. Stillair reads pressure only while it's open.`}
        </AppText>
      ) : (
        <DetailChart
          readings={readings}
          window={getWindowEndingAt(detail.entry.createdAt, windowHours)}
          tickStepHours={isOverview ? 12 : 2}
          timeContext={timeContext}
          isPartial={movement.isPartial}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xxs, paddingTop: SPACE.sm },
  row: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  emptyText: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl, textAlign: 'center' },
});
