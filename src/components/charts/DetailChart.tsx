import { least } from 'd3-array';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Svg } from 'react-native-svg';

import { ChartAxes } from './ChartAxes';
import { PressureLine } from './PressureLine';
import { SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import { buildChartGeometry } from '../../domain/chartGeometry';
import { buildPressureTicks, buildTimeTicks, describeChart } from '../../domain/chartLabels';
import { formatCount } from '../../domain/countFormat';
import type { PressurePoint } from '../../domain/reading';
import type { TimeWindow } from '../../domain/time';
import type { TimeContext } from '../../domain/timeContext';
import { formatDateTime } from '../../domain/timeFormat';
import { formatPressure } from '../../domain/units';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

const CHART_HEIGHT = 148;
const BASELINE_Y = 128;
const PRESSURE_AXIS_WIDTH = 44;
/** A drag starts only after this hold, which leaves scrolling and the back swipe alone. */
const LONG_PRESS_MS = 200;

interface DetailChartProps {
  readings: readonly PressurePoint[];
  window: TimeWindow;
  tickStepHours: number;
  timeContext: TimeContext;
  isPartial: boolean;
}

/** A chart with axes. A tap, or a drag after a long press, shows the nearest reading. */
export function DetailChart({
  readings,
  window,
  tickStepHours,
  timeContext,
  isPartial,
}: DetailChartProps): ReactElement {
  const { colors } = useTheme();
  const unit = useSetting('unit');
  const { width, onLayout } = useMeasuredWidth();
  const [selectedReading, setSelectedReading] = useState<PressurePoint>();

  const plotRight = width - PRESSURE_AXIS_WIDTH;
  const geometry = useMemo(
    () =>
      buildChartGeometry(
        readings,
        { left: SPACE.xs, right: plotRight, top: SPACE.sm, bottom: BASELINE_Y - SPACE.sm },
        window,
      ),
    [plotRight, readings, window],
  );
  // Memoized, so that a drag redraws only the cursor.
  const plot = useMemo(
    () => (
      <>
        <ChartAxes
          pressureTicks={buildPressureTicks(geometry, unit)}
          timeTicks={buildTimeTicks(geometry, tickStepHours, timeContext)}
          width={width}
          height={CHART_HEIGHT}
          plotRight={plotRight}
        />
        <PressureLine geometry={geometry} baselineY={BASELINE_Y} hasDots />
      </>
    ),
    [geometry, plotRight, tickStepHours, timeContext, unit, width],
  );
  const cursor = geometry.points.find((point) => point.reading === selectedReading);

  function selectNearestReading({ x }: { x: number }): void {
    setSelectedReading(least(geometry.points, (point) => Math.abs(point.x - x))?.reading);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .activateAfterLongPress(LONG_PRESS_MS)
      .runOnJS(true)
      .onStart(selectNearestReading)
      .onUpdate(selectNearestReading),
    Gesture.Tap().runOnJS(true).onStart(selectNearestReading),
  );

  return (
    <View>
      {cursor ? (
        <AppText variant="footnote" weight="semibold" color="accentText">
          {`${formatPressure(cursor.reading.hPa, unit)} · ${formatDateTime(cursor.reading.takenAt, timeContext)}`}
        </AppText>
      ) : (
        <AppText variant="footnote" color="secondaryText" aria-hidden>
          Touch the chart to read a value
        </AppText>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={describeChart(readings, unit)}
          onLayout={onLayout}
          style={styles.plot}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            {plot}
            {cursor && (
              <>
                <Line
                  x1={cursor.x}
                  x2={cursor.x}
                  y1={0}
                  y2={BASELINE_Y}
                  stroke={colors.secondaryText}
                />
                <Circle
                  cx={cursor.x}
                  cy={cursor.y}
                  r={SPACE.xs}
                  fill={colors.surface}
                  stroke={colors.chartLine}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.caption}>
        <AppText variant="footnote" color="secondaryText">
          {formatCount(readings.length, 'reading', 'readings')}
          {geometry.dottedPath !== '' && ' · dotted where there are none'}
        </AppText>
        {isPartial && <Badge label="partial" isMuted />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginVertical: SPACE.xs },
  caption: {
    alignItems: 'center',
    columnGap: SPACE.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
