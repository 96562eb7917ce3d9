import { deleteDraft } from '../../data/draftRepository';
import {
  deleteEntryById,
  findEntryById,
  insertEntry,
  upsertEntries,
} from '../../data/entryRepository';
import { updateSettingsRow } from '../../data/settingsRepository';
import { getNextUpdatedAt, type LogEntry } from '../../domain/entry';
import { type EntryFormValues, toEntryContent } from '../../domain/entryForm';
import { assertValidEntry } from '../../domain/entryValidation';
import { type QuietLine, selectQuietLine } from '../../domain/quietLines';
import { getEntryTimeContext } from '../../domain/timeContext';
import type { SqlExecutor } from '../../gateways/database';
import { incrementEntriesRevision } from '../../stores/storeActions';
import { getCurrentTimestamp } from '../clock';
import type { HealthService } from '../health/healthService';
import { loadEntryPressure } from '../pressure/pressureQueries';
import type { ServiceContext } from '../serviceContext';

/** Each method is one transaction, and rejects without a change on invalid input or a failed write. */
export interface EntryService {
  /** Stores a new entry, deletes the draft and resolves to the line that confirms the save. */
  createEntry(values: EntryFormValues): Promise<QuietLine>;
  /** Keeps the entry's pressure and trend unless `values` has another time. */
  updateEntry(id: string, values: EntryFormValues): Promise<void>;
  deleteEntry(id: string): Promise<void>;
}

async function getEntry(connection: SqlExecutor, id: string): Promise<LogEntry> {
  const entry = await findEntryById(connection, id);
  if (entry === null) {
    throw new Error(`id must identify a stored entry, received ${id}`);
  }
  return entry;
}

export function createEntryService(
  { database, gateways, stores }: ServiceContext,
  health: HealthService,
): EntryService {
  return {
    async createEntry(values) {
      const now = getCurrentTimestamp();
      assertValidEntry(values, now);
      const createdAt = values.createdAt ?? now;
      const quietLine = selectQuietLine(
        stores.settings.getState().lastQuietLineIndex,
        Math.random(),
      );
      const settingsChanges = { lastQuietLineIndex: quietLine.index, lastEntrySavedAt: now };

      await database.runTransaction(async (connection) => {
        const entry: LogEntry = {
          id: gateways.createUuid(),
          createdAt,
          updatedAt: now,
          utcOffsetMinutes: gateways.locale.getUtcOffsetMinutes(createdAt),
          ...toEntryContent(values),
          ...(await loadEntryPressure(connection, createdAt)),
        };
        await insertEntry(connection, entry);
        await deleteDraft(connection);
        await updateSettingsRow(connection, settingsChanges);
        await health.recordEntryChange(connection, { previous: null, current: entry });
      });
      stores.settings.setState(settingsChanges);
      incrementEntriesRevision(stores);
      return quietLine;
    },

    async updateEntry(id, values) {
      const now = getCurrentTimestamp();
      const createdAt = values.createdAt ?? now;

      await database.runTransaction(async (connection) => {
        const previous = await getEntry(connection, id);
        const isTimeChanged = createdAt !== previous.createdAt;
        // An unchanged time stays valid after the phone's clock is set back.
        assertValidEntry(values, isTimeChanged ? now : createdAt);
        let entry: LogEntry = {
          ...previous,
          ...toEntryContent(values),
          updatedAt: getNextUpdatedAt(previous, now),
        };
        if (isTimeChanged) {
          const { getUtcOffsetMinutes } = getEntryTimeContext(previous, stores.time.getState());
          entry = {
            ...entry,
            createdAt,
            utcOffsetMinutes: getUtcOffsetMinutes(createdAt),
            ...(await loadEntryPressure(connection, createdAt)),
          };
        }
        await upsertEntries(connection, [entry]);
        await health.recordEntryChange(connection, { previous, current: entry });
      });
      incrementEntriesRevision(stores);
    },

    async deleteEntry(id) {
      await database.runTransaction(async (connection) => {
        const previous = await getEntry(connection, id);
        await health.recordEntryChange(connection, { previous, current: null });
        await deleteEntryById(connection, id);
      });
      incrementEntriesRevision(stores);
    },
  };
}
