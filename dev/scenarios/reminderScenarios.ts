import type { ScenarioMap } from './scenario';

export const reminderScenarios: ScenarioMap = {};
