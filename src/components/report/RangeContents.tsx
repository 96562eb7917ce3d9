import type { ReactElement } from 'react';

import { ReportSummaryCard } from './ReportSummaryCard';
import { REPORT_ERROR_MESSAGES } from './reportMessages';
import type { ReportSummaryQuery } from '../../hooks/useReportSummary';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';

interface RangeContentsProps {
  query: ReportSummaryQuery;
  dayCount: number;
}

/** Shows what the chosen range holds, or why there can be no report of it. */
export function RangeContents({ query, dayCount }: RangeContentsProps): ReactElement {
  const { data, errorCode, hasFailed, retryQuery } = query;
  if (errorCode !== null) {
    return (
      <Notice
        tone={errorCode === 'noEntries' ? 'info' : 'error'}
        message={REPORT_ERROR_MESSAGES[errorCode]}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice tone="error" message="Couldn't read your entries. Nothing in your log was changed.">
        <Chip role="button" label="Try again" onPress={retryQuery} />
      </Notice>
    );
  }
  return <ReportSummaryCard summary={data} dayCount={dayCount} />;
}
