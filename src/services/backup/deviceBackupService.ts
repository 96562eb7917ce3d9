import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceBackupChoice } from '../../domain/settings';
import { showBanner } from '../../stores/storeActions';
import type { ServiceContext, Startable } from '../serviceContext';
import type { SettingsService } from '../settingsService';

interface DeviceBackupState {
  /** Set while iOS has not accepted the stored choice, so that the actual state is unknown. */
  isOutOfSync: boolean;
}

/** Keeps the database out of iPhone and iCloud backups unless the user has included it. */
export interface DeviceBackupService extends Startable {
  store: StoreApi<DeviceBackupState>;
  /** Stores `choice` only if iOS accepts it. A failure shows a banner and never rejects. */
  changeChoice(choice: DeviceBackupChoice): Promise<void>;
  /** A failure shows a banner and never rejects. */
  applyStoredChoice(): Promise<void>;
}

export function createDeviceBackupService(
  { gateways, stores }: ServiceContext,
  settings: SettingsService,
): DeviceBackupService {
  const store = createStore<DeviceBackupState>(() => ({ isOutOfSync: false }));
  // Overlapping changes could leave iOS with one choice and the database with another.
  const mutex = new Mutex();

  /** Resolves to whether iOS accepted `choice`. */
  async function applyChoice(choice: DeviceBackupChoice): Promise<boolean> {
    try {
      await gateways.deviceBackup.setDatabaseExcluded(choice !== 'included');
      return true;
    } catch {
      showBanner(stores, "Couldn't apply the iPhone backup setting.");
      return false;
    }
  }

  async function applyStoredChoice(): Promise<void> {
    const isApplied = await applyChoice(stores.settings.getState().deviceBackupChoice);
    store.setState({ isOutOfSync: !isApplied });
  }

  async function changeChoice(choice: DeviceBackupChoice): Promise<void> {
    if (!(await applyChoice(choice))) {
      return;
    }
    if (await settings.changeSettings({ deviceBackupChoice: choice })) {
      store.setState({ isOutOfSync: false });
    } else {
      await applyStoredChoice();
    }
  }

  return {
    store,
    changeChoice: (choice) => mutex.runExclusive(() => changeChoice(choice)),
    applyStoredChoice: () => mutex.runExclusive(applyStoredChoice),
    start() {
      void mutex.runExclusive(applyStoredChoice);
      return () => undefined;
    },
  };
}
