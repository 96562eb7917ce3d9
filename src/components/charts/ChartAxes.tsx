import { Fragment, type ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { SPACE } from '../../constants/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import type { AxisTick } from '../../domain/chartLabels';

/** Half the width of the longest time label. A tick nearer to the left edge aligns to it. */
const TIME_LABEL_HALF_WIDTH = 18;

interface ChartAxesProps {
  pressureTicks: AxisTick[];
  timeTicks: AxisTick[];
  width: number;
  height: number;
  plotRight: number;
}

export function ChartAxes({
  pressureTicks,
  timeTicks,
  width,
  height,
  plotRight,
}: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G
      fill={colors.secondaryText}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={TEXT_STYLES.micro.fontSize}
    >
      {pressureTicks.map(({ position, label }) => (
        <Fragment key={label}>
          <Line x1={0} x2={plotRight} y1={position} y2={position} stroke={colors.divider} />
          <SvgText x={width} y={position + SPACE.xs} textAnchor="end">
            {label}
          </SvgText>
        </Fragment>
      ))}
      {timeTicks.map(({ position, label }) => (
        <SvgText
          key={position}
          x={Math.max(position, TIME_LABEL_HALF_WIDTH)}
          y={height - SPACE.xs}
          textAnchor="middle"
        >
          {label}
        </SvgText>
      ))}
    </G>
  );
}
