import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { findTrendPairs, formatHourOfDay, type MinuteOfDay } from '../../domain/reminderTimes';
import { MINUTES_PER_HOUR } from '../../domain/time';
import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { useTimeContext } from '../../hooks/useTimeContext';
import { ChartAxes } from '../charts/ChartAxes';

const HEIGHT = 60;
const BASELINE_Y = 34;
const DOT_RADIUS = 4.5;
const STROKE_WIDTH = 1.5;
const ARC_FILL_OPACITY = 0.14;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const TICK_TIMES = [6, 12, 18].map((hour) => hour * MINUTES_PER_HOUR);

/** Returns SVG path data of the semicircle above the baseline between two positions. */
function buildArcPath(startX: number, endX: number): string {
  const radius = (endX - startX) / 2;
  return `M${startX} ${BASELINE_Y}A${radius} ${radius} 0 0 1 ${endX} ${BASELINE_Y}`;
}

interface ReminderTimelineProps {
  times: readonly MinuteOfDay[];
  /** Draws `times` without the accent color. */
  isExample: boolean;
}

/** One day, with a dot for each time and an arc for each trend. Its caption is the text summary. */
export function ReminderTimeline({ times, isExample }: ReminderTimelineProps): ReactElement {
  const { colors } = useTheme();
  const timeContext = useTimeContext();
  const { width, onLayout } = useMeasuredWidth();
  const toX = scaleLinear([0, MINUTES_PER_DAY], [DOT_RADIUS, width - DOT_RADIUS]);
  const color = isExample ? colors.secondaryText : colors.chartLine;
  const timeTicks = TICK_TIMES.map((time) => ({
    position: toX(time),
    label: formatHourOfDay(time, timeContext),
  }));

  return (
    <View aria-hidden onLayout={onLayout}>
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.inactiveTrack}
          strokeWidth={STROKE_WIDTH}
        />
        <ChartAxes
          pressureTicks={[]}
          timeTicks={timeTicks}
          width={width}
          height={HEIGHT}
          plotRight={width}
        />
        {findTrendPairs(times).map(([earlier, later]) => (
          <Path
            key={`${earlier}-${later}`}
            d={buildArcPath(toX(earlier), toX(later))}
            fill={color}
            fillOpacity={ARC_FILL_OPACITY}
            stroke={color}
            strokeWidth={STROKE_WIDTH}
          />
        ))}
        {times.map((time) => (
          <Circle key={time} cx={toX(time)} cy={BASELINE_Y} r={DOT_RADIUS} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
