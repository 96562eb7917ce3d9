import type { ScenarioMap } from './scenario';

export const reportScenarios: ScenarioMap = {};
