import { selectEntries } from './entryRow';
import { selectSingleRow } from './selectSingleRow';
import type { DateRange } from '../domain/dateRange';
import { type LogEntry, SYMPTOM_TAGS, type SymptomTag } from '../domain/entry';
import type { ReportSummary } from '../domain/report';
import type { SqlExecutor } from '../gateways/database';

type SummaryRow = Omit<ReportSummary, 'symptomDayCounts'> & Record<SymptomTag, number>;

const SYMPTOM_DAY_COLUMNS = SYMPTOM_TAGS.map(
  (tag) => `count(DISTINCT localDate) FILTER (WHERE instr(tags, '"${tag}"')) AS ${tag}`,
).join(', ');

export async function selectReportSummary(
  connection: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<ReportSummary> {
  const { entryCount, loggedDayCount, ...symptomDayCounts } = await selectSingleRow<SummaryRow>(
    connection,
    `SELECT count(*) AS entryCount,
       count(DISTINCT localDate) AS loggedDayCount, ${SYMPTOM_DAY_COLUMNS}
     FROM entries WHERE localDate BETWEEN ? AND ?`,
    [startDate, endDate],
  );
  return { entryCount, loggedDayCount, symptomDayCounts };
}

/** Returns the entries whose own local date is in the range, by date and then by time. */
export function listEntriesInDateRange(
  connection: SqlExecutor,
  { startDate, endDate }: DateRange,
): Promise<LogEntry[]> {
  return selectEntries(
    connection,
    'WHERE localDate BETWEEN ? AND ? ORDER BY localDate, createdAt, id',
    [startDate, endDate],
  );
}
