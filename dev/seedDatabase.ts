import { splitIntoBatches } from '../src/data/batches';
import type { Database } from '../src/data/database';
import { upsertEntries } from '../src/data/entryRepository';
import { insertReadings } from '../src/data/readingRepository';
import { updateSettingsRow } from '../src/data/settingsRepository';
import type { LogEntry } from '../src/domain/entry';
import type { PressureReading } from '../src/domain/reading';
import type { Settings } from '../src/domain/settings';

export interface SeedData {
  readings?: PressureReading[];
  entries?: LogEntry[];
  settings?: Partial<Settings>;
}

export function seedDatabase(
  database: Database,
  { readings = [], entries = [], settings }: SeedData,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    for (const batch of splitIntoBatches(readings)) {
      await insertReadings(connection, batch);
    }
    for (const batch of splitIntoBatches(entries)) {
      await upsertEntries(connection, batch);
    }
    if (settings) {
      await updateSettingsRow(connection, settings);
    }
  });
}
