import { screen } from '@testing-library/react-native';

import type { AuthenticationOutcome } from '../../src/gateways/authentication';
import { runAction } from '../actions';
import type { DeviceOptions } from '../createDevice';
import type { Fakes } from '../fakes/createFakes';
import { renderApp } from '../renderApp';

/** Launches with the lock on. Each prompt, including that of the launch, stays open. */
export function renderLockedApp(options: DeviceOptions = {}) {
  return renderApp({
    ...options,
    settings: { appLockEnabled: true },
    configureFakes: (fakes) => {
      fakes.authentication.defaultOutcome = null;
      options.configureFakes?.(fakes);
    },
  });
}

export async function renderUnlockedApp(options?: DeviceOptions) {
  const app = await renderLockedApp(options);
  await closePrompt(app.fakes, 'succeeded');
  return app;
}

export function closePrompt(fakes: Fakes, outcome: AuthenticationOutcome) {
  return runAction(() => fakes.authentication.closePrompt(outcome));
}

export function queryLockScreen() {
  return screen.queryByText('Your log is locked');
}

/** Returns null while Now is hidden from VoiceOver. */
export function queryNowHeading() {
  return screen.queryByRole('heading', { name: 'Now' });
}
