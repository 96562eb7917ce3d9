import { generateSampleLog } from '../sampleLog';
import { createFailureScenario, createLoadingScenario, type ScenarioMap } from './scenario';

const SUMMARY_STATEMENT = /AS loggedDayCount/;

export const reportScenarios: ScenarioMap = {
  'report-too-many-entries': {
    createData: (now) =>
      generateSampleLog({ dayCount: 180, entryCount: 2200, readingCount: 4400 }, now),
  },
  'report-in-progress': {
    configureFakes: ({ print }) => {
      print.rendering = new Promise(() => undefined);
    },
  },
  'report-loading': createLoadingScenario(SUMMARY_STATEMENT),
  'report-query-failure': createFailureScenario(SUMMARY_STATEMENT),
};
