import type { Backup } from './backupSchema';
import { mergeBackup, type RestoreCounts } from './mergeBackup';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';
import { incrementEntriesRevision, showBanner } from '../../stores/storeActions';
import { shareLogFile } from '../export/shareLogFile';
import type { HealthService } from '../health/healthService';
import type { SamplingService } from '../pressure/samplingService';
import type { ProgressListener } from '../progress';
import type { ServiceContext } from '../serviceContext';

export interface BackupService {
  /** Writes a backup file and opens the share sheet. Resolves even if the user cancels the sheet. */
  shareBackup(onProgress: ProgressListener): Promise<void>;
  /**
   * Lets the user pick a file and validates it, without changing the log. Resolves to null if the
   * user cancels, and rejects with a `BackupFileError` if the file cannot be restored.
   */
  pickBackup(onProgress: ProgressListener): Promise<Backup | null>;
  /** Merges `backup` into the log in one transaction. After a rejection nothing has changed. */
  restoreBackup(backup: Backup, onProgress: ProgressListener): Promise<RestoreCounts>;
}

interface BackupDependencies {
  health: HealthService;
  sampling: SamplingService;
}

export function createBackupService(
  context: ServiceContext,
  { health, sampling }: BackupDependencies,
): BackupService {
  const { database, gateways, stores } = context;

  return {
    shareBackup(onProgress) {
      const fileName = `stillair-backup-${stores.time.getState().today}.json`;
      return shareLogFile(context, fileName, (connection, file) =>
        writeBackup(connection, file, onProgress),
      );
    },

    async pickBackup(onProgress) {
      const file = await gateways.files.pickFile();
      return file && readBackup(file, onProgress);
    },

    async restoreBackup(backup, onProgress) {
      const counts = await database.runTransaction((connection) =>
        mergeBackup(connection, backup, health, onProgress),
      );
      stores.settings.setState(backup.settings);
      incrementEntriesRevision(stores);
      // The restore is committed, so this failure must not reject.
      await sampling
        .refreshOverview()
        .catch(() => showBanner(stores, "Couldn't refresh the pressure on Now."));
      return counts;
    },
  };
}
