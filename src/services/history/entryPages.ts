import type { HistoryService } from './historyService';
import type { EntryWithReadings } from '../../domain/entry';
import { type EntryFilter, isFilterActive, type MatchCounts } from '../../domain/entryFilter';

export const PAGE_SIZE = 20;

/** The rows of the History list that are loaded so far. */
export interface EntryPages {
  /** The filter that `items` match. */
  filter: EntryFilter;
  /** null unless `filter` is active, because counting reads the whole log. */
  counts: MatchCounts | null;
  /** Newest first. */
  items: EntryWithReadings[];
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
}

export function isLogEmpty({ counts, items }: EntryPages): boolean {
  return counts ? counts.totalCount === 0 : items.length === 0;
}

/** Loads the newest `limit` entries that match `filter`. */
export async function loadFirstPages(
  history: HistoryService,
  filter: EntryFilter,
  limit: number,
): Promise<EntryPages> {
  const counts = isFilterActive(filter) ? await history.countMatches(filter) : null;
  // Without a match, the page query would read the whole log a second time.
  const items =
    counts?.matchCount === 0 ? [] : await history.loadPage({ cursor: null, limit, filter });
  return { filter, counts, items, hasNextPage: items.length === limit, hasNextPageFailed: false };
}

/** Never rejects: after a failure the loaded rows stay and `hasNextPageFailed` is set. */
export async function appendNextPage(
  history: HistoryService,
  pages: EntryPages,
): Promise<EntryPages> {
  const cursor = pages.items.at(-1)?.entry ?? null;
  try {
    const page = await history.loadPage({ cursor, limit: PAGE_SIZE, filter: pages.filter });
    return {
      ...pages,
      items: [...pages.items, ...page],
      hasNextPage: page.length === PAGE_SIZE,
      hasNextPageFailed: false,
    };
  } catch {
    return { ...pages, hasNextPageFailed: true };
  }
}
