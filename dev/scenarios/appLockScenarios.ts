import type { ScenarioMap } from './scenario';

export const appLockScenarios: ScenarioMap = {};
