import { calculateChangeHPa, type PressurePoint } from './reading';
import { getElapsedMinutes, type LocalDate, MINUTES_PER_HOUR } from './time';
import type { TimeContext } from './timeContext';
import { formatTimeRelativeTo } from './timeFormat';
import type { ComparedReading } from './trend';
import { formatPressureChange, type PressureUnit } from './units';

export const ENTRY_WINDOW_HOURS = 6;
export const OVERVIEW_WINDOW_HOURS = 48;

/** The pressure movement within one time window. */
export interface Movement {
  readingCount: number;
  /** The last reading minus the first; null with fewer than two readings. */
  changeHPa: number | null;
  /** Unrounded time from the first reading to the last. */
  coveredMinutes: number;
  /** Whether there are readings and their displayed span is shorter than the window. */
  isPartial: boolean;
}

const HALF_HOUR_MINUTES = 30;

/** Rounds to a minute under an hour and to a half hour from there on. */
function roundSpanMinutes(minutes: number): number {
  const stepMinutes = minutes < MINUTES_PER_HOUR ? 1 : HALF_HOUR_MINUTES;
  return Math.round(minutes / stepMinutes) * stepMinutes;
}

function formatSpan(coveredMinutes: number): string {
  const minutes = roundSpanMinutes(coveredMinutes);
  return minutes < MINUTES_PER_HOUR ? `${minutes} min` : `${minutes / MINUTES_PER_HOUR} h`;
}

/** `readings` are those of one window of `windowHours`, oldest first. */
export function summarizeMovement(
  readings: readonly PressurePoint[],
  windowHours: number = ENTRY_WINDOW_HOURS,
): Movement {
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last) {
    return { readingCount: 0, changeHPa: null, coveredMinutes: 0, isPartial: false };
  }
  const coveredMinutes = getElapsedMinutes(first.takenAt, last.takenAt);
  return {
    readingCount: readings.length,
    changeHPa: readings.length > 1 ? calculateChangeHPa(first, last) : null,
    coveredMinutes,
    isPartial: roundSpanMinutes(coveredMinutes) < windowHours * MINUTES_PER_HOUR,
  };
}

/** "−2.1 hPa over 6 h", "One reading" or "No pressure data". */
export function formatMovement(movement: Movement, unit: PressureUnit): string {
  if (movement.changeHPa === null) {
    return movement.readingCount === 0 ? 'No pressure data' : 'One reading';
  }
  return `${formatPressureChange(movement.changeHPa, unit)} over ${formatSpan(movement.coveredMinutes)}`;
}

/** "−1.5 hPa since 6:41 AM", or null without a comparison reading. */
export function formatChangeSinceComparison(
  { reading, comparison }: ComparedReading,
  unit: PressureUnit,
  referenceDate: LocalDate,
  context: TimeContext,
): string | null {
  if (comparison === null) {
    return null;
  }
  const change = formatPressureChange(calculateChangeHPa(comparison, reading), unit);
  return `${change} since ${formatTimeRelativeTo(comparison.takenAt, referenceDate, context)}`;
}
