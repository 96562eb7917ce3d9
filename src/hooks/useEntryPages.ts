import { useCallback, useEffect, useRef, useState } from 'react';

import { type LogQuery, useLogQuery } from './useLogQuery';
import { useServices } from '../contexts/ServicesContext';
import type { EntryFilter } from '../domain/entryFilter';
import {
  appendNextPage,
  type EntryPages,
  loadFirstPages,
  PAGE_SIZE,
} from '../services/history/entryPages';

export interface EntryPagesQuery extends LogQuery<EntryPages> {
  loadNextPage: () => void;
  setFirstVisibleIndex: (index: number) => void;
}

/**
 * Loads the entries that match `filter` page by page. After a change to the log it reloads the rows
 * down to one page past the first visible one, which keeps the scroll position.
 */
export function useEntryPages(filter: EntryFilter): EntryPagesQuery {
  const { history } = useServices();
  const firstVisibleIndex = useRef(0);
  /** The pages that the latest next-page request extends. */
  const requestedPages = useRef<EntryPages>(null);
  const [appended, setAppended] = useState<{ firstPages: EntryPages; pages: EntryPages }>();

  // This effect precedes that of the query, so a new filter loads one page.
  useEffect(() => {
    firstVisibleIndex.current = 0;
  }, [filter]);

  const query = useLogQuery(
    useCallback(
      () => loadFirstPages(history, filter, firstVisibleIndex.current + PAGE_SIZE),
      [filter, history],
    ),
  );
  const firstPages = query.data;
  // Pages that were appended to an earlier query result are outdated.
  const pages = appended && appended.firstPages === firstPages ? appended.pages : firstPages;

  async function loadNextPage(): Promise<void> {
    if (!firstPages || !pages?.hasNextPage || requestedPages.current === pages) {
      return;
    }
    requestedPages.current = pages;
    const extendedPages = await appendNextPage(history, pages);
    if (requestedPages.current === pages) {
      setAppended({ firstPages, pages: extendedPages });
    }
  }

  return {
    ...query,
    data: pages,
    loadNextPage: () => void loadNextPage(),
    setFirstVisibleIndex: (index) => {
      firstVisibleIndex.current = index;
    },
  };
}
