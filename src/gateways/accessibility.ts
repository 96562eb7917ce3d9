import type { Unsubscribe } from './subscription';

export interface AccessibilityGateway {
  announceMessage(message: string): void;
  /** Calls `listener` with the current Reduce Motion setting and then with each change. */
  observeReduceMotion(listener: (isEnabled: boolean) => void): Unsubscribe;
}
