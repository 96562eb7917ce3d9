import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';

import { useEntryPages } from './useEntryPages';
import { ServicesContext } from '../contexts/ServicesContext';
import { EMPTY_FILTER } from '../domain/entryFilter';
import { PAGE_SIZE } from '../services/history/entryPages';
import { incrementEntriesRevision } from '../stores/storeActions';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const MOOD_FILTER = { ...EMPTY_FILTER, moods: [1] };

/** Renders the hook with one page named "first". The test resolves later requests in any order. */
async function renderEntryPages() {
  const requests = [];
  const services = {
    stores: { log: createStore(() => ({ entriesRevision: 0 })) },
    history: {
      loadPage: () => new Promise((resolve) => requests.push({ resolve })),
      countMatches: async () => ({ matchCount: 100, totalCount: 200 }),
    },
  };
  const { result, rerender } = renderHook(useEntryPages, {
    initialProps: EMPTY_FILTER,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  async function captureRequest(action) {
    await act(async () => action());
    return requests.at(-1);
  }

  await resolveRequest(requests.pop(), 'first');
  return {
    requests,
    requestNextPage: () => captureRequest(() => result.current.loadNextPage()),
    requestReload: () => captureRequest(() => incrementEntriesRevision(services.stores)),
    requestFilter: (filter) => captureRequest(() => rerender(filter)),
    getPageNames: () => [...new Set(result.current.data.items.map(({ entry }) => entry.note))],
  };
}

function resolveRequest(request, pageName) {
  return act(async () => request.resolve(Array(PAGE_SIZE).fill({ entry: { note: pageName } })));
}

test('requests a pending page only once', async () => {
  const { requests, requestNextPage } = await renderEntryPages();

  await requestNextPage();
  await requestNextPage();

  expect(requests).toHaveLength(1);
});

test('keeps the previous rows while those of a new filter load', async () => {
  const { requestFilter, getPageNames } = await renderEntryPages();

  await requestFilter(MOOD_FILTER);

  expect(getPageNames()).toEqual(['first']);
});

test('discards a page that arrives after the result of a new filter', async () => {
  const { requestNextPage, requestFilter, getPageNames } = await renderEntryPages();
  const outdatedRequest = await requestNextPage();
  await resolveRequest(await requestFilter(MOOD_FILTER), 'filtered');

  await resolveRequest(outdatedRequest, 'outdated');

  expect(getPageNames()).toEqual(['filtered']);
});

test('discards a page that arrives after a reload', async () => {
  const { requestNextPage, requestReload, getPageNames } = await renderEntryPages();
  const outdatedRequest = await requestNextPage();
  await resolveRequest(await requestReload(), 'reloaded');

  await resolveRequest(outdatedRequest, 'outdated');

  expect(getPageNames()).toEqual(['reloaded']);
});

test('keeps the pages appended since a reload when an outdated page arrives', async () => {
  const { requestNextPage, requestReload, getPageNames } = await renderEntryPages();
  const outdatedRequest = await requestNextPage();
  await resolveRequest(await requestReload(), 'reloaded');
  await resolveRequest(await requestNextPage(), 'appended');

  await resolveRequest(outdatedRequest, 'outdated');

  expect(getPageNames()).toEqual(['reloaded', 'appended']);
});
