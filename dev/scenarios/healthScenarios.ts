import type { ScenarioMap } from './scenario';

export const healthScenarios: ScenarioMap = {};
