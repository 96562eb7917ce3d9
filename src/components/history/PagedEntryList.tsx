import type { ReactElement } from 'react';

import { EntryList } from './EntryList';
import { NoMatchesState } from './NoMatchesState';
import { type EntryFilter, isFilterActive } from '../../domain/entryFilter';
import type { EntryPagesQuery } from '../../hooks/useEntryPages';
import { DeviceBackupCard } from '../backup/DeviceBackupCard';
import { Chip } from '../common/Chip';
import { ErrorState } from '../common/ErrorState';
import { Notice } from '../common/Notice';

interface PagedEntryListProps {
  /** A query that has either data or a failure. */
  query: EntryPagesQuery;
  onChangeFilter: (filter: EntryFilter) => void;
}

/** The List view of History. */
export function PagedEntryList({ query, onChangeFilter }: PagedEntryListProps): ReactElement {
  const { data: pages, retryQuery, loadNextPage, setFirstVisibleIndex } = query;

  if (!pages) {
    return <ErrorState title="Couldn't load your entries" onRetry={retryQuery} />;
  }
  if (pages.items.length === 0) {
    return <NoMatchesState filter={pages.filter} onChangeFilter={onChangeFilter} />;
  }
  const footer = pages.hasNextPageFailed ? (
    <Notice tone="error" message="Couldn't load older entries.">
      <Chip role="button" label="Try again" onPress={loadNextPage} />
    </Notice>
  ) : null;
  return (
    <EntryList
      // The results of a new filter get a new list, which starts at the top.
      key={JSON.stringify(pages.filter)}
      items={pages.items}
      searchText={pages.filter.searchText}
      header={
        isFilterActive(pages.filter) ? null : (
          <DeviceBackupCard loadedEntryCount={pages.items.length} />
        )
      }
      footer={footer}
      onEndReached={loadNextPage}
      onFirstVisibleIndexChange={setFirstVisibleIndex}
    />
  );
}
