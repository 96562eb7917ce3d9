import { findEntryById } from '../../data/entryRepository';
import {
  countEntriesByMonth,
  countMatchingEntries,
  listEntriesOnDate,
  listEntryPage,
  listMoodsByDate,
  type PageRequest,
} from '../../data/historyQueries';
import { findReadingById, listReadingsByWindow } from '../../data/readingRepository';
import { type LocalMonth, type MoodsByDate, selectDefaultDate } from '../../domain/calendar';
import type { EntryWithReadings } from '../../domain/entry';
import type { EntryFilter, MatchCounts } from '../../domain/entryFilter';
import { ENTRY_WINDOW_HOURS, OVERVIEW_WINDOW_HOURS } from '../../domain/movement';
import type { PressurePoint } from '../../domain/reading';
import { getWindowEndingAt, type LocalDate } from '../../domain/time';
import type { ComparedReading } from '../../domain/trend';
import { loadComparedReading, loadEntryReadings } from '../pressure/pressureQueries';
import type { ServiceContext } from '../serviceContext';

export interface EntryDetail extends EntryWithReadings {
  /** The readings of the 48 hours up to the entry, oldest first. */
  overviewReadings: PressurePoint[];
  attachedReading: ComparedReading | null;
}

export interface CalendarSelection {
  month: LocalMonth;
  /** A date of `month`, or null for its default date. */
  date: LocalDate | null;
}

export interface CalendarMonth {
  month: LocalMonth;
  moodsByDate: MoodsByDate;
  selectedDate: LocalDate;
  /** The entries of `selectedDate`, newest first. */
  items: EntryWithReadings[];
}

export interface HistoryService {
  loadPage(request: PageRequest): Promise<EntryWithReadings[]>;
  countMatches(filter: EntryFilter): Promise<MatchCounts>;
  /** Omits the months that have no match. */
  countMatchesByMonth(filter: EntryFilter): Promise<Map<LocalMonth, number>>;
  loadMonth(selection: CalendarSelection, filter: EntryFilter): Promise<CalendarMonth>;
  /** Resolves to null if no entry has `id`. */
  loadEntryDetail(id: string): Promise<EntryDetail | null>;
}

export function createHistoryService({ database, stores }: ServiceContext): HistoryService {
  return {
    async loadPage(request) {
      return loadEntryReadings(database, await listEntryPage(database, request));
    },

    countMatches: (filter) => countMatchingEntries(database, filter),

    countMatchesByMonth: (filter) => countEntriesByMonth(database, filter),

    async loadMonth({ month, date }, filter) {
      const moodsByDate = await listMoodsByDate(database, month, filter);
      const selectedDate =
        date ?? selectDefaultDate(month, moodsByDate, stores.time.getState().today);
      const entries = await listEntriesOnDate(database, selectedDate, filter);
      const items = await loadEntryReadings(database, entries);
      return { month, moodsByDate, selectedDate, items };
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
