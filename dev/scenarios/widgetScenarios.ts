import type { ScenarioMap } from './scenario';

export const widgetScenarios: ScenarioMap = {};
