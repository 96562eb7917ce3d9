import { useCallback, useState } from 'react';

import { type LogQuery, useLogQuery } from './useLogQuery';
import { useTimeContext } from './useTimeContext';
import { useServices } from '../contexts/ServicesContext';
import { type LocalMonth, shiftLocalMonth, toLocalMonth } from '../domain/calendar';
import type { EntryFilter } from '../domain/entryFilter';
import type { LocalDate } from '../domain/time';
import type { CalendarMonth, CalendarSelection } from '../services/history/historyService';

interface CalendarMonthQuery extends LogQuery<CalendarMonth> {
  selectDate: (date: LocalDate) => void;
  selectMonth: (month: LocalMonth) => void;
  shiftMonth: (monthCount: number) => void;
}

/** Loads the selected month and day. Until the user selects either, it follows the current month. */
export function useCalendarMonth(filter: EntryFilter): CalendarMonthQuery {
  const { history } = useServices();
  const { today } = useTimeContext();
  const [selection, setSelection] = useState<CalendarSelection>();
  const { month, date } = selection ?? { month: toLocalMonth(today), date: null };

  const query = useLogQuery(
    useCallback(() => history.loadMonth({ month, date }, filter), [date, filter, history, month]),
  );

  return {
    ...query,
    selectDate: (newDate) => setSelection({ month: toLocalMonth(newDate), date: newDate }),
    selectMonth: (newMonth) => setSelection({ month: newMonth, date: null }),
    shiftMonth: (monthCount) =>
      setSelection({ month: shiftLocalMonth(month, monthCount), date: null }),
  };
}
