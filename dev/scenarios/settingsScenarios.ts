import type { ScenarioMap } from './scenario';

export const settingsScenarios: ScenarioMap = {
  'no-mail-account': {
    configureFakes: ({ mail }) => {
      mail.hasAccount = false;
    },
  },
  'mail-failure': {
    configureFakes: ({ mail }) => {
      mail.shouldFail = true;
    },
  },
};
