import { hide } from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { LifecycleGateway, LifecycleState } from '../lifecycle';

function toLifecycleState(status: string | null | undefined): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const iosLifecycleGateway: LifecycleGateway = {
  getState: () => toLifecycleState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },

  hideSplashScreen: () => hide(),
};
