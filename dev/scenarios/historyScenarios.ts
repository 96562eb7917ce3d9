import type { ScenarioMap } from './scenario';

export const historyScenarios: ScenarioMap = {};
