import { deleteDraft } from '../../data/draftRepository';
import { countHealthLinks, listLinkedKinds } from '../../data/healthLinkRepository';
import { countLogRecords, type LogCounts } from '../../data/logCounts';
import { deleteRowBatch, LOG_TABLES } from '../../data/logDeletion';
import { updateSettingsRow } from '../../data/settingsRepository';
import type { HealthKind } from '../../domain/health';
import type { SqlExecutor } from '../../gateways/database';
import { incrementEntriesRevision } from '../../stores/storeActions';
import type { EntryFormService } from '../entries/entryFormService';
import type { HealthService } from '../health/healthService';
import type { SamplingService } from '../pressure/samplingService';
import { createProgressCounter, type ProgressListener } from '../progress';
import type { ServiceContext } from '../serviceContext';

/** The transaction's share of the progress when Health samples have to be removed after it. */
const TRANSACTION_SHARE_WITH_HEALTH = 0.5;

/** Clearing the time of the last save cancels the follow-up reminder. */
const SETTINGS_CHANGES = { lastEntrySavedAt: null };

interface DeletionCounts extends LogCounts {
  healthSampleCount: number;
}

/** A copy of deleted data that remains outside the database. */
export type CleanupFailure = 'overview' | 'cachedFiles' | 'healthFailed' | 'healthDenied';

export interface DeleteAllService {
  loadCounts: () => Promise<DeletionCounts>;
  /** Rejects only if nothing was deleted. Failures after the commit are in the result. */
  deleteAllData: (onProgress: ProgressListener) => Promise<CleanupFailure[]>;
}

interface DeleteAllDependencies {
  entryForm: EntryFormService;
  health: HealthService;
  sampling: SamplingService;
}

async function deleteLogRecords(
  connection: SqlExecutor,
  onProgress: ProgressListener,
): Promise<void> {
  const { entryCount, readingCount } = await countLogRecords(connection);
  const advanceProgress = createProgressCounter(entryCount + readingCount, onProgress);
  for (const table of LOG_TABLES) {
    let batchRowCount = await deleteRowBatch(connection, table);
    while (batchRowCount > 0) {
      advanceProgress(batchRowCount);
      batchRowCount = await deleteRowBatch(connection, table);
    }
  }
}

export function createDeleteAllService(
  { database, exportMutex, gateways, stores }: ServiceContext,
  { entryForm, health, sampling }: DeleteAllDependencies,
): DeleteAllService {
  /** Resolves to the kinds of which the deleted entries had samples in Health. */
  function clearDatabase(onProgress: ProgressListener): Promise<HealthKind[]> {
    return database.runTransaction(async (connection) => {
      const linkedKinds = await listLinkedKinds(connection);
      await health.recordLogDeletion(connection);
      await deleteLogRecords(connection, onProgress);
      await deleteDraft(connection);
      await updateSettingsRow(connection, SETTINGS_CHANGES);
      return linkedKinds;
    });
  }

  async function clearLocalCopies(): Promise<CleanupFailure[]> {
    const failures: CleanupFailure[] = [];
    stores.settings.setState(SETTINGS_CHANGES);
    entryForm.resetForm();
    incrementEntriesRevision(stores);
    try {
      // An overview without a reading also clears the widget's snapshot.
      await sampling.refreshOverview();
    } catch {
      failures.push('overview');
    }
    void sampling.samplePressure();
    try {
      gateways.files.deleteCachedFiles();
    } catch {
      failures.push('cachedFiles');
    }
    return failures;
  }

  /** Waits for the sync that the new `entriesRevision` has started. */
  async function waitForHealthRemoval(
    linkedKinds: readonly HealthKind[],
    onProgress: ProgressListener,
  ): Promise<CleanupFailure[]> {
    const failures: CleanupFailure[] = [];
    if (!(await health.waitForSync(onProgress))) {
      failures.push('healthFailed');
    }
    const { authorizedKinds } = health.authorization.store.getState();
    if (linkedKinds.some((kind) => !authorizedKinds.includes(kind))) {
      failures.push('healthDenied');
    }
    return failures;
  }

  return {
    loadCounts: async () => ({
      ...(await countLogRecords(database)),
      healthSampleCount: await countHealthLinks(database),
    }),

    async deleteAllData(onProgress) {
      // A running export would write its file after the cache has been cleared.
      await exportMutex.waitForUnlock();
      const { healthEverEnabled } = stores.settings.getState();
      const transactionShare = healthEverEnabled ? TRANSACTION_SHARE_WITH_HEALTH : 1;
      const linkedKinds = await clearDatabase((fraction) =>
        onProgress(fraction * transactionShare),
      );
      const localFailures = await clearLocalCopies();
      const healthFailures = await waitForHealthRemoval(linkedKinds, (fraction) =>
        onProgress(transactionShare + fraction * (1 - transactionShare)),
      );
      return [...localFailures, ...healthFailures];
    },
  };
}
