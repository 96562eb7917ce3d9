import { range } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { DURATION_MS } from '../../constants/motion';
import { useTheme } from '../../contexts/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';

/** Dial coordinates are centered on the hub. Angles are in degrees, clockwise from the top. */
const VIEW_BOX = '-50 -50 100 100';
export const DEGREES_PER_TICK = 8;
export const TICKS_PER_SIDE = 15;
const TICKS_PER_MAJOR_TICK = 5;

/** Returns SVG path data of the radial segment at `angle`. */
export function buildRadialPath(angle: number, innerRadius: number, outerRadius: number): string {
  const x = Math.sin((angle * Math.PI) / 180);
  const y = -Math.cos((angle * Math.PI) / 180);
  const formatPoint = (radius: number): string =>
    `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
  return `M${formatPoint(innerRadius)}L${formatPoint(outerRadius)}`;
}

function buildTickPath(step: number, innerRadius: number): string {
  return range(-TICKS_PER_SIDE, TICKS_PER_SIDE + 1, step)
    .map((index) => buildRadialPath(index * DEGREES_PER_TICK, innerRadius, 43))
    .join('');
}

const MINOR_TICK_PATH = buildTickPath(1, 39.5);
const MAJOR_TICK_PATH = buildTickPath(TICKS_PER_MAJOR_TICK, 36);

interface GaugeDialProps {
  size: number;
  /** null draws the dial without a needle. */
  needleAngle: number | null;
  /** SVG elements in dial coordinates, drawn below the needle. */
  children?: ReactNode;
}

/** The barometer face. It is decorative: the text beside it states the same values. */
export function GaugeDial({ size, needleAngle, children }: GaugeDialProps): ReactElement {
  const { colors } = useTheme();
  const rotate = useEasedValue(needleAngle ?? 0, DURATION_MS.long).interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });
  return (
    <View aria-hidden style={{ height: size, width: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle
          r={49}
          fill={colors.background}
          fillOpacity={0.4}
          stroke={colors.accent}
          strokeOpacity={0.6}
          strokeWidth={1.2}
        />
        <Path
          d={MINOR_TICK_PATH}
          stroke={colors.secondaryText}
          strokeOpacity={0.6}
          strokeWidth={0.8}
        />
        <Path
          d={MAJOR_TICK_PATH}
          stroke={colors.chartLine}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        {children}
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          {needleAngle !== null && (
            <Path
              d={buildRadialPath(0, -8, 33)}
              stroke={colors.chartLine}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          )}
          <Circle r={3.6} fill={colors.surface} stroke={colors.chartLine} strokeWidth={1.8} />
        </Svg>
      </Animated.View>
    </View>
  );
}
