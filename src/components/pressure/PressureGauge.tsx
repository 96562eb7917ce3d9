import type { ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { buildRadialPath, DEGREES_PER_TICK, GaugeDial, TICKS_PER_SIDE } from './GaugeDial';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import type { ComparedReading } from '../../domain/trend';
import { convertFromHPa, type PressureUnit, UNIT_DEFINITIONS } from '../../domain/units';

const GAUGE_SIZE = 104;
const CENTER_STEP_HPA = 10;

function formatScaleLabel(hPa: number, unit: PressureUnit): string {
  return convertFromHPa(hPa, unit).toFixed(UNIT_DEFINITIONS[unit].decimalCount - 1);
}

interface PressureGaugeProps {
  latest: ComparedReading | null;
  unit: PressureUnit;
}

/** One tick is 1 hPa, around the nearest multiple of 10. The dotted hand is the comparison reading. */
export function PressureGauge({ latest, unit }: PressureGaugeProps): ReactElement {
  const { colors } = useTheme();
  if (latest === null) {
    return <GaugeDial size={GAUGE_SIZE} needleAngle={null} />;
  }
  const centerHPa = Math.round(latest.reading.hPa / CENTER_STEP_HPA) * CENTER_STEP_HPA;

  function toAngle(hPa: number): number {
    return Math.max(-TICKS_PER_SIDE, Math.min(TICKS_PER_SIDE, hPa - centerHPa)) * DEGREES_PER_TICK;
  }

  return (
    <GaugeDial size={GAUGE_SIZE} needleAngle={toAngle(latest.reading.hPa)}>
      {latest.comparison && (
        <Path
          d={buildRadialPath(toAngle(latest.comparison.hPa), 6, 33)}
          stroke={colors.secondaryText}
          strokeDasharray="1.5 2"
        />
      )}
      <G
        fill={colors.secondaryText}
        fontFamily={FONT_FAMILIES.regular}
        fontSize={8.5}
        textAnchor="middle"
      >
        <SvgText x={-18} y={34}>
          {formatScaleLabel(centerHPa - TICKS_PER_SIDE, unit)}
        </SvgText>
        <SvgText x={18} y={34}>
          {formatScaleLabel(centerHPa + TICKS_PER_SIDE, unit)}
        </SvgText>
      </G>
    </GaugeDial>
  );
}
