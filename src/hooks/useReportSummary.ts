import { useCallback } from 'react';

import { type LogQuery, useLogQuery } from './useLogQuery';
import { useServices } from '../contexts/ServicesContext';
import type { DateRange } from '../domain/dateRange';
import {
  findDateRangeError,
  findEntryCountError,
  type ReportErrorCode,
  type ReportSummary,
} from '../domain/report';

export interface ReportSummaryQuery extends LogQuery<ReportSummary | undefined> {
  /** Why the range cannot be reported, if that is known. */
  errorCode: ReportErrorCode | null;
}

/** Counts what a range holds. A reversed or over-long range is refused without a query. */
export function useReportSummary({ startDate, endDate }: DateRange): ReportSummaryQuery {
  const { report } = useServices();
  const rangeErrorCode = findDateRangeError({ startDate, endDate });
  const query = useLogQuery(
    useCallback(
      async () => (rangeErrorCode ? undefined : report.loadSummary({ startDate, endDate })),
      [endDate, rangeErrorCode, report, startDate],
    ),
  );
  const countErrorCode = query.data ? findEntryCountError(query.data.entryCount) : null;
  return { ...query, errorCode: rangeErrorCode ?? countErrorCode };
}
