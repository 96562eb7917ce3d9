import type { LogEntry, Rating } from './entry';
import type { Timestamp } from './time';

/** Everything that the app may write to Health. */
export const HEALTH_KINDS = ['headache', 'fatigue', 'mood'] as const;
export type HealthKind = (typeof HEALTH_KINDS)[number];

interface SymptomSample {
  kind: Exclude<HealthKind, 'mood'>;
  entryId: string;
  createdAt: Timestamp;
}

interface MoodSample {
  kind: 'mood';
  entryId: string;
  createdAt: Timestamp;
  mood: Rating;
}

/** It has no field that could carry a note, a pressure, a condition or another tag. */
export type HealthSample = SymptomSample | MoodSample;

/** Removes an entry's sample of one kind and then, if `shouldWrite`, writes its current value. */
export interface HealthOperation {
  entryId: string;
  kind: HealthKind;
  shouldWrite: boolean;
}

/** `previous` is null for a save, and `current` is null for a delete. */
export interface EntryChange {
  previous: LogEntry | null;
  current: LogEntry | null;
}

/** Returns null if `entry` has no value of `kind`. */
export function toHealthSample(entry: LogEntry, kind: HealthKind): HealthSample | null {
  const { id: entryId, createdAt, mood, tags } = entry;
  if (kind === 'mood') {
    return mood === null ? null : { kind, entryId, createdAt, mood };
  }
  return tags.includes(kind) ? { kind, entryId, createdAt } : null;
}

/** Writes each current value of `writableKinds`, and removes any other sample that is outdated. */
export function planHealthOperations(
  { previous, current }: EntryChange,
  writableKinds: readonly HealthKind[],
): HealthOperation[] {
  return HEALTH_KINDS.flatMap((kind): HealthOperation[] => {
    const previousSample = previous && toHealthSample(previous, kind);
    const currentSample = current && toHealthSample(current, kind);
    if (currentSample && writableKinds.includes(kind)) {
      return [{ entryId: currentSample.entryId, kind, shouldWrite: true }];
    }
    if (previousSample && JSON.stringify(previousSample) !== JSON.stringify(currentSample)) {
      return [{ entryId: previousSample.entryId, kind, shouldWrite: false }];
    }
    return [];
  });
}
