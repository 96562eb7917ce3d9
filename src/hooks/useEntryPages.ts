import { useCallback, useRef, useState } from 'react';

import { useLogQuery } from './useLogQuery';
import { useServices } from '../contexts/ServicesContext';
import type { EntryWithReadings } from '../domain/entry';

export const PAGE_SIZE = 20;

interface LoadedPages {
  items: EntryWithReadings[];
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
}

interface EntryPages {
  pages: LoadedPages | undefined;
  hasFailed: boolean;
  retryQuery: () => void;
  loadNextPage: () => void;
}

/** Loads History page by page. After a change it reloads as many rows as were loaded, which keeps the scroll position. */
export function useEntryPages(): EntryPages {
  const { history } = useServices();
  const rowLimit = useRef(PAGE_SIZE);
  const [appended, setAppended] = useState<{ base: LoadedPages; pages: LoadedPages }>();

  const {
    data: base,
    hasFailed,
    retryQuery,
  } = useLogQuery(
    useCallback(async (): Promise<LoadedPages> => {
      const limit = rowLimit.current;
      const items = await history.loadPage({ cursor: null, limit });
      return { items, hasNextPage: items.length === limit, hasNextPageFailed: false };
    }, [history]),
  );
  // Pages that were appended to an earlier query result are outdated.
  const pages = appended && appended.base === base ? appended.pages : base;

  async function loadNextPage(): Promise<void> {
    const cursor = pages?.items.at(-1)?.entry;
    if (!base || !pages?.hasNextPage || !cursor) {
      return;
    }
    try {
      const page = await history.loadPage({ cursor, limit: PAGE_SIZE });
      const items = [...pages.items, ...page];
      rowLimit.current = items.length;
      setAppended({
        base,
        pages: { items, hasNextPage: page.length === PAGE_SIZE, hasNextPageFailed: false },
      });
    } catch {
      setAppended({ base, pages: { ...pages, hasNextPageFailed: true } });
    }
  }

  return { pages, hasFailed, retryQuery, loadNextPage: () => void loadNextPage() };
}
