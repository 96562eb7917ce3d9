import type { ReactElement } from 'react';
import { Line, Svg } from 'react-native-svg';

import { END_HALO_RADIUS, PressureLine } from './PressureLine';
import { useTheme } from '../../contexts/ThemeContext';
import { buildChartGeometry } from '../../domain/chartGeometry';
import type { PressurePoint } from '../../domain/reading';
import type { TimeWindow } from '../../domain/time';

interface CompactChartProps {
  readings: readonly PressurePoint[];
  width: number;
  height: number;
  /** Defaults to the span that `readings` cover. */
  window?: TimeWindow;
  hasDots?: boolean;
}

/** A pressure line on a baseline, without axes. */
export function CompactChart({
  readings,
  width,
  height,
  window,
  hasDots,
}: CompactChartProps): ReactElement {
  const { colors } = useTheme();
  const baselineY = height - 0.5;
  const bounds = {
    left: END_HALO_RADIUS / 2,
    right: width - END_HALO_RADIUS,
    top: END_HALO_RADIUS,
    bottom: height - END_HALO_RADIUS,
  };
  return (
    <Svg width={width} height={height}>
      <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.divider} />
      <PressureLine
        geometry={buildChartGeometry(readings, bounds, window)}
        baselineY={baselineY}
        hasDots={hasDots}
      />
    </Svg>
  );
}
