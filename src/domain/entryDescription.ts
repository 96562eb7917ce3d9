import { type EntryWithReadings, MOOD_NAMES, type Rating, SYMPTOM_NAMES } from './entry';
import { formatMovement, summarizeMovement } from './movement';
import { getFirstLine } from './note';
import type { TimeContext } from './timeContext';
import { formatEntryTime } from './timeFormat';
import { formatPressure, type PressureUnit } from './units';

export function formatMood(mood: Rating | null): string {
  return mood === null ? 'No mood' : MOOD_NAMES[mood];
}

export function formatCondition(condition: Rating | null): string {
  return condition === null ? 'No condition' : `Condition ${condition}`;
}

/** Returns the text alternative of a History row. */
export function describeEntry(
  { entry, readings }: EntryWithReadings,
  unit: PressureUnit,
  context: TimeContext,
): string {
  const movement = summarizeMovement(readings);
  const parts = [
    `Entry of ${formatEntryTime(entry, context)}`,
    formatMood(entry.mood),
    formatCondition(entry.condition),
    ...entry.tags.map((tag) => SYMPTOM_NAMES[tag]),
    entry.note !== null && getFirstLine(entry.note),
    entry.pressureHPa !== null && formatPressure(entry.pressureHPa, unit),
    formatMovement(movement, unit),
    movement.isPartial && 'partial',
  ];
  return parts.filter(Boolean).join(', ');
}
