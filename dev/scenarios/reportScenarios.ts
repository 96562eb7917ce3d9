import { generateSampleLog } from '../sampleLog';
import type { ScenarioMap } from './scenario';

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
  'report-disk-full': {
    configureFakes: ({ files }) => {
      files.isDiskFull = true;
    },
  },
  'report-query-failure': {
    configureFakes: ({ database }) => {
      database.onStatement = (sql) => {
        if (sql.includes('loggedDayCount')) {
          throw new Error('disk I/O error');
        }
      };
    },
  },
};
