import { renderEntryDays } from './document/entryDays';
import type { Markup } from './document/html';
import type { ReportContent, ReportFormat } from './document/reportContent';
import { renderReportDocument } from './document/reportDocument';
import { listReadingsInWindow } from '../../data/readingRepository';
import { listEntriesInDateRange, selectReportSummary } from '../../data/reportQueries';
import { type DateRange, splitDateRange, toTimeWindow } from '../../domain/dateRange';
import type { LogEntry } from '../../domain/entry';
import { getPageFormat } from '../../domain/pageFormat';
import type { PressurePoint } from '../../domain/reading';
import {
  findDateRangeError,
  findEntryCountError,
  type ReportErrorCode,
  type ReportSummary,
} from '../../domain/report';
import type { SqlExecutor } from '../../gateways/database';
import { loadEntryReadings } from '../pressure/pressureQueries';
import type { ProgressListener } from '../progress';
import type { ServiceContext } from '../serviceContext';

const DAYS_PER_BATCH = 15;

interface ReportRequest {
  dateRange: DateRange;
  shouldIncludeNotes: boolean;
}

export interface ReportService {
  loadSummary(dateRange: DateRange): Promise<ReportSummary>;
  /**
   * Creates the PDF and opens the share sheet. Resolves alike whether the user shares it or
   * cancels. Rejects with a RangeError if the range is reversed, empty or over a limit.
   */
  shareReport(request: ReportRequest, onProgress: ProgressListener): Promise<void>;
}

interface ReportBatch {
  entries: LogEntry[];
  readings: PressurePoint[];
  entryDays: Markup[];
}

function assertNoError(errorCode: ReportErrorCode | null, dateRange: DateRange): void {
  if (errorCode !== null) {
    throw new RangeError(
      `dateRange ${dateRange.startDate} to ${dateRange.endDate} is not reportable: ${errorCode}`,
    );
  }
}

/** Also renders the batch, so that the screen can update between batches. */
async function loadBatch(
  connection: SqlExecutor,
  dateRange: DateRange,
  format: ReportFormat,
): Promise<ReportBatch> {
  const entries = await listEntriesInDateRange(connection, dateRange);
  return {
    entries,
    readings: await listReadingsInWindow(connection, toTimeWindow(dateRange, format.timeContext)),
    entryDays: renderEntryDays(await loadEntryReadings(connection, entries), format),
  };
}

async function loadContent(
  connection: SqlExecutor,
  dateRange: DateRange,
  format: ReportFormat,
  onProgress: ProgressListener,
): Promise<ReportContent> {
  assertNoError(findDateRangeError(dateRange), dateRange);
  const summary = await selectReportSummary(connection, dateRange);
  assertNoError(findEntryCountError(summary.entryCount), dateRange);

  const batchRanges = splitDateRange(dateRange, DAYS_PER_BATCH);
  const batches: ReportBatch[] = [];
  for (const batchRange of batchRanges) {
    batches.push(await loadBatch(connection, batchRange, format));
    // Printing counts as one more step.
    onProgress(batches.length / (batchRanges.length + 1));
  }
  return {
    dateRange,
    summary,
    entries: batches.flatMap((batch) => batch.entries),
    readings: batches.flatMap((batch) => batch.readings),
    entryDays: batches.flatMap((batch) => batch.entryDays),
  };
}

export function createReportService({
  database,
  exportMutex,
  gateways,
  stores,
}: ServiceContext): ReportService {
  async function shareReport(
    { dateRange, shouldIncludeNotes }: ReportRequest,
    onProgress: ProgressListener,
  ): Promise<void> {
    gateways.files.deleteCachedFiles();
    const format: ReportFormat = {
      unit: stores.settings.getState().unit,
      timeContext: stores.time.getState(),
      shouldIncludeNotes,
    };
    const content = await database.runTransaction((connection) =>
      loadContent(connection, dateRange, format, onProgress),
    );
    const uri = await gateways.print.printToFile({
      html: renderReportDocument(content, format).source,
      pageFormat: getPageFormat(gateways.locale.getRegionCode()),
      baseName: `stillair-report-${dateRange.startDate}-to-${dateRange.endDate}`,
    });
    onProgress(1);
    await gateways.files.shareFile(uri);
  }

  return {
    loadSummary: (dateRange) => selectReportSummary(database, dateRange),
    shareReport: (request, onProgress) =>
      exportMutex.runExclusive(() => shareReport(request, onProgress)),
  };
}
