import type { ScenarioMap } from './scenario';

export const backupScenarios: ScenarioMap = {};
