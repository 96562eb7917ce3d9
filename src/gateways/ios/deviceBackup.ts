import { requireNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { DeviceBackupGateway } from '../deviceBackup';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  setExcludedFromBackup(directoryPath: string, isExcluded: boolean): Promise<void>;
}

const backupExclusion = requireNativeModule<BackupExclusionModule>('BackupExclusion');

export const iosDeviceBackupGateway: DeviceBackupGateway = {
  // The directory also holds SQLite's journal file.
  setDatabaseExcluded: (isExcluded) =>
    backupExclusion.setExcludedFromBackup(defaultDatabaseDirectory as string, isExcluded),
};
