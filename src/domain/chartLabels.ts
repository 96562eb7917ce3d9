import { extent, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { ChartGeometry } from './chartGeometry';
import { formatCount } from './countFormat';
import { formatMovement, summarizeMovement } from './movement';
import type { PressurePoint } from './reading';
import { getMinuteOfDay, MINUTES_PER_HOUR, MS_PER_MINUTE, toTimestamp } from './time';
import type { TimeContext } from './timeContext';
import { formatClockHour, formatWeekday } from './timeFormat';
import { convertFromHPa, convertToHPa, formatPressure, type PressureUnit } from './units';

const PRESSURE_TICK_COUNT = 4;
/** Every UTC offset is a multiple of this, so every local hour starts on one. */
const QUARTER_HOUR_MS = 15 * MS_PER_MINUTE;

export interface AxisTick {
  position: number;
  label: string;
}

/** Returns ticks at round values of `unit`. */
export function buildPressureTicks(
  { pressureScale }: ChartGeometry,
  unit: PressureUnit,
): AxisTick[] {
  const unitScale = scaleLinear().domain(
    pressureScale.domain().map((hPa) => convertFromHPa(hPa, unit)),
  );
  const formatLabel = unitScale.tickFormat(PRESSURE_TICK_COUNT, 'f');
  return unitScale.ticks(PRESSURE_TICK_COUNT).map((value) => ({
    position: pressureScale(convertToHPa(value, unit)),
    label: formatLabel(value),
  }));
}

/** Returns ticks at the local hours that are multiples of `stepHours`. Midnight shows the weekday. */
export function buildTimeTicks(
  { timeScale }: ChartGeometry,
  stepHours: number,
  context: TimeContext,
): AxisTick[] {
  const [startMs = 0, endMs = 0] = timeScale.domain();
  const firstMs = Math.ceil(startMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  return range(firstMs, endMs + 1, QUARTER_HOUR_MS).flatMap((timeMs) => {
    const timestamp = toTimestamp(timeMs);
    const minuteOfDay = getMinuteOfDay(timestamp, context.getUtcOffsetMinutes(timestamp));
    if (minuteOfDay % (stepHours * MINUTES_PER_HOUR) !== 0) {
      return [];
    }
    const label =
      minuteOfDay === 0 ? formatWeekday(timestamp, context) : formatClockHour(timestamp, context);
    return [{ position: timeScale(timeMs), label }];
  });
}

/** Returns the text alternative of a chart of `readings`. */
export function describeChart(readings: readonly PressurePoint[], unit: PressureUnit): string {
  const movement = formatMovement(summarizeMovement(readings), unit);
  const [minHPa, maxHPa] = extent(readings, (reading) => reading.hPa);
  if (minHPa === undefined || readings.length === 1) {
    return `Pressure chart. ${movement}.`;
  }
  const readingCount = formatCount(readings.length, 'reading', 'readings');
  return `Pressure chart. ${readingCount} between ${formatPressure(minHPa, unit)} and ${formatPressure(maxHPa, unit)}, ${movement}.`;
}
