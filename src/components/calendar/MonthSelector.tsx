import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { MonthCell } from './MonthCell';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { listMonthsOfYear, listYears, type LocalMonth, toLocalMonth } from '../../domain/calendar';
import { type EntryFilter, isFilterActive } from '../../domain/entryFilter';
import { useLogQuery } from '../../hooks/useLogQuery';
import { useTimeContext } from '../../hooks/useTimeContext';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { Section } from '../common/Section';

interface MonthSelectorProps {
  selectedMonth: LocalMonth;
  filter: EntryFilter;
  onSelect: (month: LocalMonth) => void;
}

/** The months of the current year, the selected year and every year that has a matching entry. */
export function MonthSelector({
  selectedMonth,
  filter,
  onSelect,
}: MonthSelectorProps): ReactElement {
  const { history } = useServices();
  const { today } = useTimeContext();
  const {
    data: countsByMonth,
    hasFailed,
    retryQuery,
  } = useLogQuery(useCallback(() => history.countMatchesByMonth(filter), [filter, history]));

  if (hasFailed) {
    return <ErrorState title="Couldn't load the months" onRetry={retryQuery} />;
  }
  if (!countsByMonth) {
    return <LoadingState />;
  }
  const isFiltered = isFilterActive(filter);
  const years = listYears([toLocalMonth(today), selectedMonth, ...countsByMonth.keys()]);
  return (
    <>
      {years.map((year) => (
        <Section key={year} title={year}>
          <Card style={styles.grid}>
            {listMonthsOfYear(year).map((month) => (
              <MonthCell
                key={month}
                month={month}
                entryCount={countsByMonth.get(month) ?? 0}
                isSelected={month === selectedMonth}
                isFiltered={isFiltered}
                onPress={() => onSelect(month)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
});
