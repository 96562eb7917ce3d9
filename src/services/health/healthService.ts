import type { LogEntry } from '../../domain/entry';
import type { SqlExecutor } from '../../gateways/database';
import type { ServiceContext, Startable } from '../serviceContext';

export interface HealthService extends Startable {
  /** Call inside the transaction of a save (`previous` is null), an edit or a delete (`current` is null). */
  recordEntryChange(
    connection: SqlExecutor,
    previous: LogEntry | null,
    current: LogEntry | null,
  ): Promise<void>;
  /** Call inside a restore's transaction, once per batch. It schedules removals only. */
  recordOverwrittenEntries(
    connection: SqlExecutor,
    changes: readonly { previous: LogEntry; current: LogEntry }[],
  ): Promise<void>;
}

export function createHealthService(context: ServiceContext, settings: unknown): HealthService {
  return {
    start: () => () => {},
    recordEntryChange: async () => {},
    recordOverwrittenEntries: async () => {},
  };
}
