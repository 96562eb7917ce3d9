import type { Unsubscribe } from './subscription';

/** The app is `inactive` in the app switcher and behind every system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleGateway {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
  hideSplashScreen(): void;
}
