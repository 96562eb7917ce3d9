import type { Unsubscribe } from './subscription';

export interface LinkGateway {
  /** Emits each URL that opens the running app, such as that of a tapped widget. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens this app's page in the Settings app. */
  openSystemSettings(): void;
}
