import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '../../gateways/subscription';
import { showBanner } from '../../stores/storeActions';
import type { ProgressListener } from '../progress';
import type { ServiceContext } from '../serviceContext';
import { applyPendingOperations } from './applyPendingOperations';
import type { HealthAuthorization } from './healthAuthorization';

/** Runs one sync at a time. A sync applies the pending operations of the authorized kinds. */
export interface HealthWorker {
  /** A failure shows a banner. */
  scheduleSync: (signal: AbortSignal) => void;
  /** Waits for the scheduled syncs, and resolves to whether the last one had no failure. */
  waitForSync: (onProgress: ProgressListener) => Promise<boolean>;
  /** Calls `listener` after each sync. */
  subscribeToSyncs: (listener: () => void) => Unsubscribe;
}

export function createHealthWorker(
  context: ServiceContext,
  authorization: HealthAuthorization,
): HealthWorker {
  const progressStore = createStore(() => ({ fraction: 0 }));
  const completionStore = createStore(() => ({ syncCount: 0 }));
  let lastSync = Promise.resolve(true);

  /** Resolves to the text of the banner, or to null if nothing failed. */
  async function applyOperations(signal: AbortSignal): Promise<string | null> {
    try {
      const failedOperations = await applyPendingOperations(context, {
        kinds: authorization.store.getState().authorizedKinds,
        signal,
        onProgress: (fraction) => progressStore.setState({ fraction }),
      });
      if (failedOperations.length === 0) {
        return null;
      }
      return failedOperations.some((operation) => operation.shouldWrite)
        ? "Couldn't write to Health"
        : "Couldn't remove from Health";
    } catch {
      return "Couldn't update Health";
    }
  }

  async function runSync(signal: AbortSignal): Promise<boolean> {
    const failureMessage = await applyOperations(signal);
    if (failureMessage !== null) {
      showBanner(context.stores, failureMessage);
    }
    completionStore.setState(({ syncCount }) => ({ syncCount: syncCount + 1 }));
    return failureMessage === null;
  }

  return {
    scheduleSync(signal) {
      if (context.stores.settings.getState().healthEverEnabled) {
        lastSync = lastSync.then(() => runSync(signal));
      }
    },

    waitForSync(onProgress) {
      const unsubscribe = progressStore.subscribe(({ fraction }) => onProgress(fraction));
      return lastSync.finally(unsubscribe);
    },

    subscribeToSyncs: completionStore.subscribe,
  };
}
