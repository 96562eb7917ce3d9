import { createDefaultLog, type Scenario, type ScenarioMap } from './scenario';
import type { DeviceBackupChoice } from '../../src/domain/settings';

function createChoiceScenario(deviceBackupChoice: DeviceBackupChoice): Scenario {
  return { createData: (now) => ({ ...createDefaultLog(now), settings: { deviceBackupChoice } }) };
}

export const backupScenarios: ScenarioMap = {
  'disk-full': {
    configureFakes: ({ files }) => {
      files.isDiskFull = true;
    },
  },
  'device-backup-unanswered': createChoiceScenario('unanswered'),
  'device-backup-included': createChoiceScenario('included'),
  'device-backup-failure': {
    configureFakes: ({ deviceBackup }) => {
      deviceBackup.shouldFail = true;
    },
  },
};
