import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { describeChart } from '../../domain/chartLabels';
import { formatChangeSinceComparison, OVERVIEW_WINDOW_HOURS } from '../../domain/movement';
import type { PressurePoint } from '../../domain/reading';
import type { TimeContext } from '../../domain/timeContext';
import { formatClockTime } from '../../domain/timeFormat';
import { getNextTrendWindow } from '../../domain/trend';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useSetting } from '../../hooks/useSetting';
import { useTimeContext } from '../../hooks/useTimeContext';
import type { PressureOverview } from '../../stores/createStores';
import { CompactChart } from '../charts/CompactChart';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';

const CHART_HEIGHT = 56;

function formatTrendHint(reading: PressurePoint | undefined, context: TimeContext): string {
  const introduction = 'Readings are taken while the app is open.';
  if (!reading) {
    return `${introduction} You can log how you feel right away.`;
  }
  const { start, end } = getNextTrendWindow(reading);
  return `${introduction} Open it again between ${formatClockTime(start, context)} and ${formatClockTime(end, context)} to see a trend.`;
}

interface RecentMovementProps {
  overview: PressureOverview;
  isMeasuring: boolean;
  extraChartHeight: number;
}

/** The 48-hour chart and the latest change or, with nothing to compare, how to get a trend. */
export function RecentMovement({
  overview,
  isMeasuring,
  extraChartHeight,
}: RecentMovementProps): ReactElement {
  const unit = useSetting('unit');
  const timeContext = useTimeContext();
  const { width, onLayout } = useMeasuredWidth();
  const { latest, readings, window } = overview;
  const change =
    latest && formatChangeSinceComparison(latest, unit, timeContext.today, timeContext);

  return (
    <View onLayout={onLayout} style={styles.container}>
      {change === null || readings.length === 0 ? (
        <View style={styles.hint}>
          <Divider />
          <AppText variant="caption" color="secondaryText" style={styles.hintText}>
            {formatTrendHint(isMeasuring ? undefined : latest?.reading, timeContext)}
          </AppText>
        </View>
      ) : (
        <>
          <View accessible role="img" aria-label={describeChart(readings, unit)}>
            <CompactChart
              readings={readings}
              window={window}
              width={width}
              height={CHART_HEIGHT + extraChartHeight}
              hasDots
            />
          </View>
          <View style={styles.captions}>
            <AppText
              variant="footnote"
              color="secondaryText"
            >{`Last ${OVERVIEW_WINDOW_HOURS} h`}</AppText>
            <AppText
              variant="footnote"
              weight="semibold"
              color={isMeasuring ? 'secondaryText' : 'text'}
            >
              {change}
            </AppText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  hint: { flexGrow: 1, gap: SPACE.sm, paddingTop: SPACE.sm },
  hintText: { marginVertical: 'auto' },
  captions: {
    columnGap: SPACE.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: SPACE.xs,
  },
});
