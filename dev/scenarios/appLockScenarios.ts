import { createDefaultLog, type Scenario, type ScenarioMap } from './scenario';
import type { FakeAuthenticationGateway } from '../../test/fakes/FakeAuthenticationGateway';

function createLockScenario(overrides: Partial<FakeAuthenticationGateway>): Scenario {
  return {
    createData: (now) => ({ ...createDefaultLog(now), settings: { appLockEnabled: true } }),
    configureFakes: ({ authentication }) => Object.assign(authentication, overrides),
  };
}

export const appLockScenarios: ScenarioMap = {
  'lock-unlocked': createLockScenario({}),
  'lock-face-id': createLockScenario({ queuedOutcomes: ['canceled'] }),
  'lock-touch-id': createLockScenario({ method: 'touchId', queuedOutcomes: ['canceled'] }),
  'lock-passcode': createLockScenario({ method: 'passcode', queuedOutcomes: ['canceled'] }),
  'lock-failed': createLockScenario({ queuedOutcomes: ['failed'] }),
  'lock-no-passcode': createLockScenario({ method: 'none' }),
};
