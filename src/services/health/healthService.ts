import { listLinkedKindsOfEntry } from '../../data/healthLinkRepository';
import {
  enqueueHealthOperations,
  enqueueRemovalOfAllSamples,
  listHealthOperationsOfEntry,
} from '../../data/healthOperationRepository';
import { type EntryChange, type HealthOperation, planHealthOperations } from '../../domain/health';
import type { EntryHealthStatus } from '../../domain/healthDescription';
import type { SqlExecutor } from '../../gateways/database';
import { runWhileInForeground } from '../foreground';
import type { ServiceContext, Startable } from '../serviceContext';
import type { SettingsService } from '../settingsService';
import { createHealthAuthorization, type HealthAuthorization } from './healthAuthorization';
import { createHealthWorker, type HealthWorker } from './healthWorker';

/**
 * Synchronizes Health with the log. The `record` methods only store pending operations and never
 * call Health. A sync applies them on entering the foreground and whenever the entries change.
 */
export interface HealthService extends Startable, Omit<HealthWorker, 'scheduleSync'> {
  authorization: HealthAuthorization;
  /** Call inside the transaction of a save, an edit or a delete. */
  recordEntryChange(connection: SqlExecutor, change: EntryChange): Promise<void>;
  /** Call inside a restore's transaction, once per batch. It schedules removals only. */
  recordOverwrittenEntries(connection: SqlExecutor, changes: readonly EntryChange[]): Promise<void>;
  /** Call inside the transaction that deletes every entry, before the deletion. */
  recordLogDeletion(connection: SqlExecutor): Promise<void>;
  loadEntryStatus(entryId: string): Promise<EntryHealthStatus>;
}

export function createHealthService(
  context: ServiceContext,
  settings: SettingsService,
): HealthService {
  const { database, gateways, stores } = context;
  const authorization = createHealthAuthorization(context, settings);
  const { scheduleSync, waitForSync, subscribeToSyncs } = createHealthWorker(
    context,
    authorization,
  );

  async function recordOperations(
    connection: SqlExecutor,
    operations: readonly HealthOperation[],
  ): Promise<void> {
    if (stores.settings.getState().healthEverEnabled && operations.length > 0) {
      await enqueueHealthOperations(connection, operations);
    }
  }

  return {
    authorization,
    waitForSync,
    subscribeToSyncs,

    recordEntryChange(connection, change) {
      const { authorizedKinds } = authorization.store.getState();
      const writableKinds = stores.settings.getState().healthEnabled ? authorizedKinds : [];
      const operations = planHealthOperations(change, writableKinds);
      return recordOperations(connection, operations);
    },

    recordOverwrittenEntries(connection, changes) {
      const removals = changes.flatMap((change) => planHealthOperations(change, []));
      return recordOperations(connection, removals);
    },

    async recordLogDeletion(connection) {
      if (stores.settings.getState().healthEverEnabled) {
        await enqueueRemovalOfAllSamples(connection);
      }
    },

    loadEntryStatus: (entryId) =>
      database.runTransaction(async (connection) => ({
        linkedKinds: await listLinkedKindsOfEntry(connection, entryId),
        pendingOperations: await listHealthOperationsOfEntry(connection, entryId),
      })),

    start() {
      const abortController = new AbortController();
      const unsubscribeFromLog = stores.log.subscribe(() => scheduleSync(abortController.signal));
      const stopForegroundChecks = runWhileInForeground(gateways.lifecycle, () => {
        authorization.refreshAuthorization();
        scheduleSync(abortController.signal);
        // A sync continues in the background, since users often leave right after saving.
        return () => undefined;
      });
      return () => {
        unsubscribeFromLog();
        stopForegroundChecks();
        abortController.abort();
      };
    },
  };
}
