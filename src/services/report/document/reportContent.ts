import type { Markup } from './html';
import type { DateRange } from '../../../domain/dateRange';
import type { LogEntry } from '../../../domain/entry';
import type { PressurePoint } from '../../../domain/reading';
import type { ReportSummary } from '../../../domain/report';
import type { TimeContext } from '../../../domain/timeContext';
import type { PressureUnit } from '../../../domain/units';

export interface ReportContent {
  dateRange: DateRange;
  summary: ReportSummary;
  entries: LogEntry[];
  /** Every reading of `dateRange`, oldest first. */
  readings: PressurePoint[];
  /** The result of `renderEntryDays` for `entries`. */
  entryDays: Markup[];
}

export interface ReportFormat {
  unit: PressureUnit;
  timeContext: TimeContext;
  shouldIncludeNotes: boolean;
}
