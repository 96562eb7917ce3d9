import { createStore, type StoreApi } from 'zustand/vanilla';

import { HEALTH_KINDS, type HealthKind } from '../../domain/health';
import type { ServiceContext } from '../serviceContext';
import type { SettingsService } from '../settingsService';

interface AuthorizationState {
  /** The result of the latest successful check, and every kind before the first. */
  authorizedKinds: readonly HealthKind[];
}

export interface HealthAuthorization {
  store: StoreApi<AuthorizationState>;
  /** Asks for access and turns the link on if any kind is allowed. Rejects if Health fails. */
  enableLink(): Promise<void>;
  /** Checks access without a prompt, and turns the link off if all of it was revoked. */
  refreshAuthorization(): void;
}

export function createHealthAuthorization(
  { gateways, stores }: ServiceContext,
  settings: SettingsService,
): HealthAuthorization {
  const store = createStore<AuthorizationState>(() => ({ authorizedKinds: HEALTH_KINDS }));
  let hasRequestedAccess = stores.settings.getState().healthEverEnabled;

  function checkAuthorizedKinds(): HealthKind[] {
    const authorizedKinds = gateways.health.getAuthorizedKinds();
    store.setState({ authorizedKinds });
    return authorizedKinds;
  }

  return {
    store,

    async enableLink() {
      await gateways.health.requestAuthorization();
      hasRequestedAccess = true;
      if (checkAuthorizedKinds().length > 0) {
        await settings.changeSettings({ healthEnabled: true, healthEverEnabled: true });
      }
    },

    refreshAuthorization() {
      if (!hasRequestedAccess) {
        return;
      }
      try {
        if (checkAuthorizedKinds().length === 0 && stores.settings.getState().healthEnabled) {
          void settings.changeSettings({ healthEnabled: false });
        }
      } catch {
        // The previous result stays. If it is outdated, the next write fails and shows the banner.
      }
    },
  };
}
