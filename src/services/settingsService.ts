import type { ServiceContext, Startable } from './serviceContext';
import { updateSettingsRow } from '../data/settingsRepository';
import type { Settings } from '../domain/settings';
import { showBanner } from '../stores/storeActions';

export interface SettingsService extends Startable {
  /** Resolves to whether `changes` were stored. A failure shows a banner and changes nothing. */
  changeSettings(changes: Partial<Settings>): Promise<boolean>;
}

export function createSettingsService({
  database,
  gateways,
  stores,
}: ServiceContext): SettingsService {
  function applyAppearance(): void {
    try {
      gateways.appearance.applyPreference(stores.settings.getState().appearance);
    } catch {
      showBanner(stores, "Couldn't change the appearance. Reopen Stillair to try again.");
    }
  }

  return {
    async changeSettings(changes) {
      try {
        await updateSettingsRow(database, changes);
      } catch {
        showBanner(stores, "Couldn't save that setting. Please try again.");
        return false;
      }
      stores.settings.setState(changes);
      return true;
    },

    start() {
      applyAppearance();
      return stores.settings.subscribe(({ appearance }, previous) => {
        if (appearance !== previous.appearance) {
          applyAppearance();
        }
      });
    },
  };
}
