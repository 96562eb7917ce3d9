import type { Mutex } from 'async-mutex';

import type { Database } from '../data/database';
import type { Gateways } from '../gateways/gateways';
import type { Stores } from '../stores/createStores';

/** The dependencies that every service receives. */
export interface ServiceContext {
  database: Database;
  gateways: Gateways;
  stores: Stores;
  /** Held until an export's share sheet closes, because each export deletes the previous file. */
  exportMutex: Mutex;
}

/** A service that has work of its own while the app is mounted. */
export interface Startable {
  /** Starts the service's subscriptions and timers, and returns a function that stops them. */
  start(): () => void;
}
