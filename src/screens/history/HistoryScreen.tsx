import { type ReactElement, useState } from 'react';

import { CalendarView } from '../../components/calendar/CalendarView';
import { LoadingState } from '../../components/common/LoadingState';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TabScreen } from '../../components/common/TabScreen';
import { FilterBar } from '../../components/filter/FilterBar';
import { EmptyLogState } from '../../components/history/EmptyLogState';
import { PagedEntryList } from '../../components/history/PagedEntryList';
import { EMPTY_FILTER } from '../../domain/entryFilter';
import { useEntryPages } from '../../hooks/useEntryPages';
import { isLogEmpty } from '../../services/history/entryPages';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
] as const;

type HistoryView = (typeof VIEW_OPTIONS)[number]['value'];

export function HistoryScreen(): ReactElement {
  const [view, setView] = useState<HistoryView>('list');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const query = useEntryPages(filter);
  const pages = query.data;

  if (!pages && !query.hasFailed) {
    return (
      <TabScreen title="History">
        <LoadingState />
      </TabScreen>
    );
  }
  if (pages && isLogEmpty(pages)) {
    // A filter that outlived the last entry would hide the next one.
    if (filter !== EMPTY_FILTER) {
      setFilter(EMPTY_FILTER);
    }
    return (
      <TabScreen title="History">
        <EmptyLogState />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="History"
      accessory={
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      }
    >
      <FilterBar filter={filter} counts={pages?.counts ?? null} onChange={setFilter} />
      {view === 'list' ? (
        <PagedEntryList query={query} onChangeFilter={setFilter} />
      ) : (
        <CalendarView filter={filter} />
      )}
    </TabScreen>
  );
}
