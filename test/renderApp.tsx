import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { advanceTime } from './actions';
import { createDevice, type DeviceOptions } from './createDevice';
import { App } from '../src/App';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
};

/** Launches the whole app. On return, Now is showing and any due measurement has just started. */
export async function renderApp(options: DeviceOptions = {}) {
  const { fakes, gateways, sqlite } = await createDevice(options);

  async function launchApp() {
    render(
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <App gateways={gateways} />
      </SafeAreaProvider>,
    );
    await advanceTime(0);
  }

  /** Terminates the app and launches it again on the same device. */
  async function restartApp() {
    screen.unmount();
    await advanceTime(0);
    await launchApp();
  }

  await launchApp();
  return { fakes, sqlite, restartApp };
}
