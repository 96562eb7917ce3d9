export const PRESSURE_UNITS = ['hPa', 'mb', 'inHg', 'mmHg'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];

interface UnitDefinition {
  name: string;
  unitsPerHPa: number;
  decimalCount: number;
}

export const UNIT_DEFINITIONS: Record<PressureUnit, UnitDefinition> = {
  hPa: { name: 'Hectopascals', unitsPerHPa: 1, decimalCount: 1 },
  mb: { name: 'Millibars', unitsPerHPa: 1, decimalCount: 1 },
  inHg: { name: 'Inches of mercury', unitsPerHPa: 0.02953, decimalCount: 2 },
  mmHg: { name: 'Millimeters of mercury', unitsPerHPa: 0.750062, decimalCount: 1 },
};

export function convertFromHPa(hPa: number, unit: PressureUnit): number {
  return hPa * UNIT_DEFINITIONS[unit].unitsPerHPa;
}

export function convertToHPa(value: number, unit: PressureUnit): number {
  return value / UNIT_DEFINITIONS[unit].unitsPerHPa;
}

/** "29.92". */
export function formatPressureValue(hPa: number, unit: PressureUnit): string {
  return convertFromHPa(hPa, unit).toFixed(UNIT_DEFINITIONS[unit].decimalCount);
}

/** "29.92 inHg". */
export function formatPressure(hPa: number, unit: PressureUnit): string {
  return `${formatPressureValue(hPa, unit)} ${unit}`;
}

/** "+0.8 hPa" or "−2.1 hPa". A change that rounds to zero in `unit` has no sign. */
export function formatPressureChange(changeHPa: number, unit: PressureUnit): string {
  const magnitude = formatPressureValue(Math.abs(changeHPa), unit);
  if (Number(magnitude) === 0) {
    return `${magnitude} ${unit}`;
  }
  return `${changeHPa > 0 ? '+' : '−'}${magnitude} ${unit}`;
}
