import type { Database } from '../data/database';
import type { Gateways } from '../gateways/gateways';
import type { Stores } from '../stores/createStores';

/** The dependencies that every service receives. */
export interface ServiceContext {
  database: Database;
  gateways: Gateways;
  stores: Stores;
}

/** A service that has work of its own while the app is mounted. */
export interface Startable {
  /** Starts the service's subscriptions and timers, and returns a function that stops them. */
  start(): () => void;
}
