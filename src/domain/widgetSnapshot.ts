import type { PressurePoint } from './reading';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, type Timestamp } from './time';
import { type Trend, TREND_LABELS } from './trend';
import { formatPressureValue, type PressureUnit } from './units';

const STALE_AGE_MS = 2 * MINUTES_PER_HOUR * MS_PER_MINUTE;

/**
 * What the widgets show. targets/widget/WidgetSnapshot.swift decodes it. The last four fields are
 * derived from the first four, so that Swift repeats no rule and parses no date.
 */
export interface WidgetSnapshot {
  hPa: number;
  trend: Trend;
  takenAt: Timestamp;
  unit: PressureUnit;
  formattedValue: string;
  trendLabel: string;
  takenAtMs: number;
  staleAtMs: number;
}

export type WidgetState = 'fresh' | 'stale' | 'empty';

export function createWidgetSnapshot(
  { hPa, takenAt }: PressurePoint,
  trend: Trend,
  unit: PressureUnit,
): WidgetSnapshot {
  const takenAtMs = Date.parse(takenAt);
  return {
    hPa,
    trend,
    takenAt,
    unit,
    formattedValue: formatPressureValue(hPa, unit),
    trendLabel: TREND_LABELS[trend],
    takenAtMs,
    staleAtMs: takenAtMs + STALE_AGE_MS,
  };
}

export function getWidgetState(snapshot: WidgetSnapshot | null, now: Timestamp): WidgetState {
  if (snapshot === null) {
    return 'empty';
  }
  return Date.parse(now) > snapshot.staleAtMs ? 'stale' : 'fresh';
}
