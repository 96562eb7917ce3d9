import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthenticationMethod, AuthenticationOutcome } from '../../gateways/authentication';
import type { LifecycleState } from '../../gateways/lifecycle';
import { showBanner } from '../../stores/storeActions';
import type { ServiceContext, Startable } from '../serviceContext';
import type { SettingsService } from '../settingsService';

interface AppLockState {
  method: AuthenticationMethod;
  isLocked: boolean;
  /** True while the lock is on and the app is not active, as in the app switcher. */
  isCovered: boolean;
  /** A canceled prompt is not a failure. */
  hasUnlockFailed: boolean;
}

/** No method rejects. One that needs a prompt does nothing while another prompt is open. */
export interface AppLockService extends Startable {
  store: StoreApi<AppLockState>;
  unlockApp(): Promise<void>;
  /** Changes the setting once the owner has authenticated. */
  setAppLockEnabled(isEnabled: boolean): Promise<void>;
  waitUntilUnlocked(): Promise<void>;
}

export function createAppLockService(
  { gateways: { authentication, lifecycle }, stores }: ServiceContext,
  settings: SettingsService,
): AppLockService {
  const isAppLockEnabled = (): boolean => stores.settings.getState().appLockEnabled;
  const store = createStore<AppLockState>(() => ({
    method: 'passcode',
    isLocked: isAppLockEnabled(),
    isCovered: false,
    hasUnlockFailed: false,
  }));
  let isPromptOpen = false;
  /** Whether a prompt has opened since launch or since the app was last in the background. */
  let hasPromptedInForeground = false;

  async function refreshMethod(): Promise<void> {
    // The method only selects a label, and the prompt accepts the passcode with every method.
    const method = await authentication.getMethod().catch(() => 'passcode' as const);
    store.setState({ method });
  }

  async function showPrompt(reason: string): Promise<AuthenticationOutcome> {
    isPromptOpen = true;
    hasPromptedInForeground = true;
    const outcome = await authentication.authenticateOwner(reason).then(
      // The phone may have another user after the app was in the background during the prompt.
      (result) => (hasPromptedInForeground ? result : 'canceled'),
      () => 'failed' as const,
    );
    isPromptOpen = false;
    return outcome;
  }

  async function unlockApp(): Promise<void> {
    if (isPromptOpen) {
      return;
    }
    store.setState({ hasUnlockFailed: false });
    switch (await showPrompt('Unlock your log')) {
      case 'succeeded':
        store.setState({ isLocked: false });
        break;
      case 'noPasscode':
        store.setState({ isLocked: false });
        showBanner(stores, 'No passcode is set, so the lock is off.');
        await settings.changeSettings({ appLockEnabled: false });
        break;
      case 'failed':
        store.setState({ hasUnlockFailed: true });
        break;
      case 'canceled':
        // The app may have returned from the background while this prompt was still open.
        promptOncePerForeground();
    }
  }

  /** The app also becomes active when its own prompt closes, which must not open another. */
  function promptOncePerForeground(): void {
    if (
      store.getState().isLocked &&
      !hasPromptedInForeground &&
      lifecycle.getState() === 'active'
    ) {
      void unlockApp();
    }
  }

  function applyLifecycleState(state: LifecycleState): void {
    store.setState({ isCovered: isAppLockEnabled() && state !== 'active' });
    if (state === 'background') {
      hasPromptedInForeground = false;
      store.setState({ isLocked: isAppLockEnabled(), hasUnlockFailed: false });
    }
    if (state === 'active') {
      void refreshMethod();
      promptOncePerForeground();
    }
  }

  return {
    store,
    unlockApp,

    async setAppLockEnabled(isEnabled) {
      if (isPromptOpen) {
        return;
      }
      const outcome = await showPrompt(isEnabled ? 'Turn on the lock' : 'Turn off the lock');
      if (outcome === 'succeeded') {
        await settings.changeSettings({ appLockEnabled: isEnabled });
      } else if (outcome !== 'canceled') {
        showBanner(stores, "Couldn't confirm it's you. The lock hasn't changed.");
      }
    },

    waitUntilUnlocked: () =>
      new Promise((resolve) => {
        const unsubscribe = store.subscribe(resolveIfUnlocked);
        function resolveIfUnlocked(): void {
          if (!store.getState().isLocked) {
            unsubscribe();
            resolve();
          }
        }
        resolveIfUnlocked();
      }),

    start() {
      applyLifecycleState(lifecycle.getState());
      return lifecycle.subscribe(applyLifecycleState);
    },
  };
}
