import { createFailureScenario, type ScenarioMap } from './scenario';

export const settingsScenarios: ScenarioMap = {
  'delete-all-count-failure': createFailureScenario(/AS readingCount/),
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
