import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyDay } from './EmptyDay';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthSelector } from './MonthSelector';
import { SPACE } from '../../constants/layout';
import type { LocalMonth } from '../../domain/calendar';
import { type EntryFilter, isFilterActive } from '../../domain/entryFilter';
import { useCalendarMonth } from '../../hooks/useCalendarMonth';
import { useSheetVisibility } from '../../hooks/useSheetVisibility';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { Sheet } from '../common/Sheet';
import { EntryList } from '../history/EntryList';

interface CalendarViewProps {
  filter: EntryFilter;
}

/** The Calendar view of History: one month, and below it the entries of the selected day. */
export function CalendarView({ filter }: CalendarViewProps): ReactElement {
  const { data, hasFailed, retryQuery, selectDate, selectMonth, shiftMonth } =
    useCalendarMonth(filter);
  const { isSheetVisible, openSheet, closeSheet } = useSheetVisibility();

  function selectMonthAndClose(month: LocalMonth): void {
    selectMonth(month);
    closeSheet();
  }

  if (hasFailed) {
    return <ErrorState title="Couldn't load this month" onRetry={retryQuery} />;
  }
  if (!data) {
    return <LoadingState />;
  }
  const { month, moodsByDate, selectedDate, items } = data;
  const isFiltered = isFilterActive(filter);
  const header = (
    <Card style={styles.card}>
      <MonthHeader
        month={month}
        onPressTitle={openSheet}
        onSelectDate={selectDate}
        onShiftMonth={shiftMonth}
      />
      <MonthGrid
        month={month}
        moodsByDate={moodsByDate}
        selectedDate={selectedDate}
        isFiltered={isFiltered}
        onSelectDate={selectDate}
      />
    </Card>
  );
  const footer =
    items.length === 0 ? <EmptyDay date={selectedDate} isFiltered={isFiltered} /> : null;
  return (
    <>
      <EntryList items={items} searchText={filter.searchText} header={header} footer={footer} />
      <Sheet title="Go to month" isVisible={isSheetVisible} onClose={closeSheet}>
        <MonthSelector selectedMonth={month} filter={filter} onSelect={selectMonthAndClose} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACE.md,
    marginTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xxs,
  },
});
