import { findEntryById } from '../../data/entryRepository';
import { listEntryPage, type PageRequest } from '../../data/historyQueries';
import { findReadingById, listReadingsByWindow } from '../../data/readingRepository';
import type { EntryWithReadings } from '../../domain/entry';
import { ENTRY_WINDOW_HOURS, OVERVIEW_WINDOW_HOURS } from '../../domain/movement';
import type { PressurePoint } from '../../domain/reading';
import { getWindowEndingAt } from '../../domain/time';
import type { ComparedReading } from '../../domain/trend';
import { loadComparedReading, loadEntryReadings } from '../pressure/pressureQueries';
import type { ServiceContext } from '../serviceContext';

export interface EntryDetail extends EntryWithReadings {
  /** The readings of the 48 hours up to the entry, oldest first. */
  overviewReadings: PressurePoint[];
  attachedReading: ComparedReading | null;
}

export interface HistoryService {
  loadPage(request: PageRequest): Promise<EntryWithReadings[]>;
  /** Resolves to null if no entry has `id`. */
  loadEntryDetail(id: string): Promise<EntryDetail | null>;
}

export function createHistoryService({ database }: ServiceContext): HistoryService {
  return {
    async loadPage(request) {
      return loadEntryReadings(database, await listEntryPage(database, request));
    },

    async loadEntryDetail(id) {
      const entry = await findEntryById(database, id);
      if (entry === null) {
        return null;
      }
      const [readings = [], overviewReadings = []] = await listReadingsByWindow(database, [
        getWindowEndingAt(entry.createdAt, ENTRY_WINDOW_HOURS),
        getWindowEndingAt(entry.createdAt, OVERVIEW_WINDOW_HOURS),
      ]);
      const reading =
        entry.readingId === null ? null : await findReadingById(database, entry.readingId);
      const attachedReading = reading && (await loadComparedReading(database, reading));
      return { entry, readings, overviewReadings, attachedReading };
    },
  };
}
