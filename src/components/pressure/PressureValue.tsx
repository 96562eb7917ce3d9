import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_FONT_SCALES } from '../../constants/typography';
import { formatPressureValue, type PressureUnit } from '../../domain/units';
import { AppText } from '../common/AppText';

interface PressureValueProps {
  hPa: number;
  unit: PressureUnit;
  isDimmed?: boolean;
}

/** A pressure in display type, followed by its unit. */
export function PressureValue({ hPa, unit, isDimmed = false }: PressureValueProps): ReactElement {
  return (
    <AppText
      variant="display"
      color={isDimmed ? 'secondaryText' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {formatPressureValue(hPa, unit)}
      <AppText
        variant="heading"
        weight="medium"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_FONT_SCALES.display}
        style={styles.unit}
      >{` ${unit}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
});
