import type { Database } from '../../src/data/database';
import type { Timestamp } from '../../src/domain/time';
import type { Fakes } from '../../test/fakes/createFakes';
import { failStatements, suspendQueries } from '../../test/fakes/statementFaults';
import { generateSampleLog, LOG_SIZES, type SampleLog } from '../sampleLog';
import type { SeedData } from '../seedDatabase';

export interface Scenario {
  /** Defaults to `createDefaultLog`. */
  createData?: (now: Timestamp) => SeedData;
  /** Runs after seeding, for rows that `SeedData` does not cover. */
  prepareDatabase?: (database: Database, fakes: Fakes) => Promise<void>;
  /** Runs before the app starts. */
  configureFakes?: (fakes: Fakes) => void;
}

/** Keyed by the value of the `scenario` URL parameter. */
export type ScenarioMap = Record<string, Scenario>;

export function createDefaultLog(now: Timestamp): SampleLog {
  return generateSampleLog(LOG_SIZES.threeMonths, now);
}

/** The statements that match `pattern` fail. */
export function createFailureScenario(pattern: RegExp): Scenario {
  return { configureFakes: (fakes) => failStatements(fakes, pattern) };
}

/** The queries that match `pattern` never finish. */
export function createLoadingScenario(pattern: RegExp): Scenario {
  return { configureFakes: (fakes) => suspendQueries(fakes, pattern) };
}
