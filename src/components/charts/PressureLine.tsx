import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { buildAreaPath, type ChartGeometry, type PlottedReading } from '../../domain/chartGeometry';

/** The margin that a plot needs on each side for the halo of its last point. */
export const END_HALO_RADIUS = 7;
const END_DOT_RADIUS = 3.5;
const DOT_RADIUS = 2.5;
const MIN_DOT_SPACING = 10;

/** Keeps the last point of each cluster, so that dense readings form a plain line. */
function selectSpacedPoints(points: readonly PlottedReading[]): PlottedReading[] {
  return points.filter(
    (point, index) => (points[index + 1]?.x ?? point.x) - point.x >= MIN_DOT_SPACING,
  );
}

interface PressureLineProps {
  geometry: ChartGeometry;
  baselineY: number;
  hasDots?: boolean;
}

/** The line, area and end point that every pressure chart draws inside its `Svg`. */
export function PressureLine({
  geometry,
  baselineY,
  hasDots = false,
}: PressureLineProps): ReactElement {
  const color = useTheme().colors.chartLine;
  const gradientId = useId();
  const { points, solidPath, dottedPath } = geometry;
  const lastPoint = points.at(-1);
  return (
    <G fill={color}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.24} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(points, baselineY)} fill={`url(#${gradientId})`} />
      <Path d={solidPath} stroke={color} strokeWidth={2} strokeLinecap="round" />
      <Path
        d={dottedPath}
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeDasharray="1.5 4"
      />
      {hasDots &&
        selectSpacedPoints(points).map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} />
        ))}
      {lastPoint && (
        <>
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={END_HALO_RADIUS} opacity={0.16} />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={END_DOT_RADIUS} />
        </>
      )}
    </G>
  );
}
