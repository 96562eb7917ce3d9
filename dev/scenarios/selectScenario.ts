import { appLockScenarios } from './appLockScenarios';
import { backupScenarios } from './backupScenarios';
import { coreScenarios } from './coreScenarios';
import { healthScenarios } from './healthScenarios';
import { historyScenarios } from './historyScenarios';
import { type InjectedScenario, toScenario } from './injectedScenario';
import { reminderScenarios } from './reminderScenarios';
import { reportScenarios } from './reportScenarios';
import type { Scenario, ScenarioMap } from './scenario';
import { settingsScenarios } from './settingsScenarios';
import { widgetScenarios } from './widgetScenarios';

declare global {
  var stillairScenario: InjectedScenario | undefined;
}

export const SCENARIOS: ScenarioMap = {
  ...coreScenarios,
  ...historyScenarios,
  ...healthScenarios,
  ...widgetScenarios,
  ...backupScenarios,
  ...reportScenarios,
  ...reminderScenarios,
  ...appLockScenarios,
  ...settingsScenarios,
};

export function getScenarioName(): string | null {
  return new URLSearchParams(location.search).get('scenario');
}

/** Returns the scenario that a test or the URL asks for, or null for the persistent database. */
export function selectScenario(): Scenario | null {
  if (globalThis.stillairScenario) {
    return toScenario(globalThis.stillairScenario);
  }
  const name = getScenarioName();
  if (name === null) {
    return null;
  }
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}; received "${name}"`,
    );
  }
  return scenario;
}
