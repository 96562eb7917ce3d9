import { least } from 'd3-array';

import { calculateChangeHPa, type PressurePoint, type PressureReading } from './reading';
import {
  addMinutes,
  getElapsedMinutes,
  MINUTES_PER_HOUR,
  type Timestamp,
  type TimeWindow,
} from './time';

export const TRENDS = ['rising', 'steady', 'falling', 'unknown'] as const;
export type Trend = (typeof TRENDS)[number];

export const TREND_LABELS: Record<Trend, string> = {
  rising: 'Rising',
  steady: 'Steady',
  falling: 'Falling',
  unknown: 'Not enough data',
};

/** A reading with the earlier reading that it is compared with. */
export interface ComparedReading {
  reading: PressureReading;
  comparison: PressurePoint | null;
  trend: Trend;
}

export const TREND_INTERVAL_MINUTES = 3 * MINUTES_PER_HOUR;
export const TREND_TOLERANCE_MINUTES = 30;
const TREND_THRESHOLD_HPA = 1;
const MIN_COMPARISON_AGE_MINUTES = 30;
const MAX_COMPARISON_AGE_MINUTES = 48 * MINUTES_PER_HOUR;

/** Returns the ideal `takenAt` of the comparison reading of `reading`. */
export function getComparisonTarget(reading: PressurePoint): Timestamp {
  return addMinutes(reading.takenAt, -TREND_INTERVAL_MINUTES);
}

function getMinutesFromTarget(reading: PressurePoint, candidate: PressurePoint): number {
  return Math.abs(getElapsedMinutes(candidate.takenAt, reading.takenAt) - TREND_INTERVAL_MINUTES);
}

/** Returns the candidate closest to 3 hours before `reading`, among those 30 minutes to 48 hours older. */
export function selectComparisonReading(
  reading: PressurePoint,
  candidates: readonly PressurePoint[],
): PressurePoint | null {
  const eligibleCandidates = candidates.filter((candidate) => {
    const ageMinutes = getElapsedMinutes(candidate.takenAt, reading.takenAt);
    return ageMinutes >= MIN_COMPARISON_AGE_MINUTES && ageMinutes <= MAX_COMPARISON_AGE_MINUTES;
  });
  return least(eligibleCandidates, (candidate) => getMinutesFromTarget(reading, candidate)) ?? null;
}

/** The trend is unknown unless `comparison` is 2.5 to 3.5 hours older than `reading`. */
export function classifyPressureTrend(
  reading: PressurePoint,
  comparison: PressurePoint | null,
): Trend {
  if (comparison === null || getMinutesFromTarget(reading, comparison) > TREND_TOLERANCE_MINUTES) {
    return 'unknown';
  }
  const changeHPa = calculateChangeHPa(comparison, reading);
  if (changeHPa >= TREND_THRESHOLD_HPA) {
    return 'rising';
  }
  return changeHPa <= -TREND_THRESHOLD_HPA ? 'falling' : 'steady';
}

/** Returns the window in which a later reading would get a trend from `reading`. */
export function getNextTrendWindow(reading: PressurePoint): TimeWindow {
  return {
    start: addMinutes(reading.takenAt, TREND_INTERVAL_MINUTES - TREND_TOLERANCE_MINUTES),
    end: addMinutes(reading.takenAt, TREND_INTERVAL_MINUTES + TREND_TOLERANCE_MINUTES),
  };
}
