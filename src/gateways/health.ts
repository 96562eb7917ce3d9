import type { HealthKind, HealthSample } from '../domain/health';

/** HealthKit evaluates one predicate per id, so a deletion is kept to a moderate size. */
export const MAX_ENTRY_IDS_PER_DELETION = 200;

/** Write-only access to Health. No method reads a sample. */
export interface HealthGateway {
  /** Returns the kinds that this iOS version supports and the user allows. Shows no prompt. */
  getAuthorizedKinds(): HealthKind[];
  /** Prompts for the kinds that the user has not answered yet. Resolves alike on a denial. */
  requestAuthorization(): Promise<void>;
  /** Resolves to the UUID of the stored sample. */
  writeSample(sample: HealthSample): Promise<string>;
  /** Deletes this app's samples of `kind` for `entryIds`. A missing sample counts as deleted. */
  deleteSamples(kind: HealthKind, entryIds: readonly string[]): Promise<void>;
}
