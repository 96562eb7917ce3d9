import type { FakeHealthGateway } from '../../test/fakes/FakeHealthGateway';
import { generateSampleLog, LOG_SIZES } from '../sampleLog';
import { seedHealth } from '../seedHealth';
import { ROW_STATE_SCENARIO } from './coreScenarios';
import type { Scenario, ScenarioMap } from './scenario';

function createUnlinkedScenario(behavior: Partial<FakeHealthGateway>): Scenario {
  return { configureFakes: ({ health }) => Object.assign(health, behavior) };
}

function createLinkedScenario(behavior: Partial<FakeHealthGateway> = {}): Scenario {
  return { ...createUnlinkedScenario(behavior), prepareDatabase: seedHealth };
}

export const healthScenarios: ScenarioMap = {
  'health-on': { ...ROW_STATE_SCENARIO, prepareDatabase: seedHealth },
  'health-partial': createLinkedScenario({ authorizedKinds: ['headache', 'fatigue'] }),
  'health-denied': createUnlinkedScenario({ authorizedKinds: [] }),
  'health-revoked': createLinkedScenario({ authorizedKinds: [] }),
  'health-request-failure': createUnlinkedScenario({ shouldFailAuthorization: true }),
  'health-write-failure': createLinkedScenario({ shouldFailWrites: true }),
  'health-delete-failure': createLinkedScenario({ shouldFailDeletes: true }),
  'health-slow': createLinkedScenario({ latencyMs: 2000 }),
  'health-ten-years': {
    ...createLinkedScenario(),
    createData: (now) => generateSampleLog(LOG_SIZES.tenYears, now),
  },
};
