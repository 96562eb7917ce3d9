import type { AppLockService } from './appLockService';
import type { Gateways } from '../../gateways/gateways';

/** Applies the lock to the output that no overlay can cover: alerts, share sheets and speech. */
export function guardGateways(gateways: Gateways, appLock: AppLockService): Gateways {
  const { accessibility, alerts, files } = gateways;
  const isLocked = (): boolean => appLock.store.getState().isLocked;

  return {
    ...gateways,
    accessibility: {
      observeReduceMotion: (listener) => accessibility.observeReduceMotion(listener),
      announceMessage(message) {
        if (!isLocked()) {
          accessibility.announceMessage(message);
        }
      },
    },
    alerts: {
      async requestConfirmation(request) {
        await appLock.waitUntilUnlocked();
        // An open alert cannot be dismissed, so it stays operable above the lock screen.
        return (await alerts.requestConfirmation(request)) && !isLocked();
      },
    },
    files: {
      createExportFile: (fileName) => files.createExportFile(fileName),
      deleteCachedFiles: () => files.deleteCachedFiles(),
      pickFile: () => files.pickFile(),
      async shareFile(uri) {
        await appLock.waitUntilUnlocked();
        await files.shareFile(uri);
      },
    },
  };
}
