import type { ReactElement } from 'react';

import { ReportSummaryCard } from './ReportSummaryCard';
import { ReportThumbnail } from './ReportThumbnail';
import { REPORT_ERROR_MESSAGES } from './reportMessages';
import type { ReportSummaryQuery } from '../../hooks/useReportSummary';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { Notice } from '../common/Notice';

interface RangeContentsProps {
  query: ReportSummaryQuery;
  dayCount: number;
}

/** Shows what the chosen range holds, or why there can be no report of it. */
export function RangeContents({ query, dayCount }: RangeContentsProps): ReactElement {
  const { data, errorCode, hasFailed, retryQuery } = query;
  if (errorCode === 'noEntries') {
    return (
      <Card isTinted>
        <IllustratedMessage
          illustration={<ReportThumbnail />}
          title="No entries in this period"
          description="Choose other dates, or log an entry."
        />
      </Card>
    );
  }
  if (errorCode !== null) {
    return <Notice tone="error" message={REPORT_ERROR_MESSAGES[errorCode]} />;
  }
  if (hasFailed) {
    return (
      <Notice tone="error" message="Couldn't load your entries. Nothing in your log was changed.">
        <Chip role="button" label="Try again" onPress={retryQuery} />
      </Notice>
    );
  }
  return <ReportSummaryCard summary={data} dayCount={dayCount} />;
}
