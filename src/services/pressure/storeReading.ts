import { listEntriesInWindow, upsertEntries } from '../../data/entryRepository';
import { insertReadings } from '../../data/readingRepository';
import type { PressureReading } from '../../domain/reading';
import { incrementEntriesRevision } from '../../stores/storeActions';
import { getCurrentTimestamp } from '../clock';
import type { ServiceContext } from '../serviceContext';
import { loadEntryPressure } from './pressureQueries';
import { getNextUpdatedAt } from '../../domain/entry';

/** Stores `reading` and attaches it to the entries that were saved while it was being measured. */
export async function storeReading(
  { database, stores }: ServiceContext,
  reading: PressureReading,
): Promise<void> {
  const updatedEntryCount = await database.runTransaction(async (connection) => {
    await insertReadings(connection, [reading]);
    const now = getCurrentTimestamp();
    const entries = await listEntriesInWindow(connection, { start: reading.takenAt, end: now });
    for (const entry of entries) {
      const pressure = await loadEntryPressure(connection, entry.createdAt);
      await upsertEntries(connection, [
        { ...entry, ...pressure, updatedAt: getNextUpdatedAt(entry, now) },
      ]);
    }
    return entries.length;
  });
  if (updatedEntryCount > 0) {
    incrementEntriesRevision(stores);
  }
}
