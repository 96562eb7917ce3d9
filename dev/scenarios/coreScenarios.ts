import { generateSampleLog, LOG_SIZES } from '../sampleLog';
import { createRowStateLog } from './rowStates';
import type { Scenario, ScenarioMap } from './scenario';

export function createSensorScenario(samplesHPa: number[] | null): Scenario {
  return {
    configureFakes: ({ pressureSource }) => {
      pressureSource.samplesHPa = samplesHPa;
    },
  };
}

export const ROW_STATE_SCENARIO: Scenario = {
  createData: (now) => ({
    ...createRowStateLog(now),
    settings: { deviceBackupChoice: 'excluded' },
  }),
  ...createSensorScenario([1011.5]),
};

export const coreScenarios: ScenarioMap = {
  'sample-log': {},
  'fresh-install': { createData: () => ({}), ...createSensorScenario([1013.2]) },
  'row-states': ROW_STATE_SCENARIO,
  'one-year': { createData: (now) => generateSampleLog(LOG_SIZES.oneYear, now) },
  'ten-years': { createData: (now) => generateSampleLog(LOG_SIZES.tenYears, now) },
  'no-sensor': { createData: () => ({}), ...createSensorScenario(null) },
  'no-response': createSensorScenario([]),
  'out-of-range': createSensorScenario([773.5]),
  'motion-denied': {
    configureFakes: ({ pressureSource }) => {
      pressureSource.isPermissionGranted = false;
    },
  },
  'write-failure': {
    configureFakes: ({ database }) => {
      database.shouldFailWrites = true;
    },
  },
  'database-error': {
    configureFakes: ({ database }) => {
      database.shouldFailOpen = true;
    },
  },
  'newer-database': {
    prepareDatabase: (database) => database.executeScript('PRAGMA user_version = 999'),
  },
};
