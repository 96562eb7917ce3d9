import { range } from 'd3-array';

import {
  createDefaultLog,
  createFailureScenario,
  createLoadingScenario,
  type ScenarioMap,
} from './scenario';
import type { LogEntry, Rating } from '../../src/domain/entry';
import { addMinutes, type Timestamp } from '../../src/domain/time';
import { HISTORY_STATEMENTS } from '../../test/fakes/historyStatements';
import { createEntry } from '../../test/fakes/records';
import type { SampleLog } from '../sampleLog';

const ADDED_MOODS: (Rating | null)[] = [2, null, 1, 3, 4];

/** Returns `count` entries that precede `entry` at intervals of 10 minutes. */
function createEntriesBefore(entry: LogEntry, count: number): LogEntry[] {
  return range(count).map((index) =>
    createEntry(addMinutes(entry.createdAt, -10 * (index + 1)), {
      utcOffsetMinutes: entry.utcOffsetMinutes,
      mood: ADDED_MOODS[index % ADDED_MOODS.length] ?? null,
      condition: 3,
    }),
  );
}

/** Returns the default log with one day of two rows of dots, and one of more than fit. */
function createBusyDayLog(now: Timestamp): SampleLog {
  const { readings, entries } = createDefaultLog(now);
  return {
    readings,
    entries: [
      ...entries,
      ...createEntriesBefore(entries.at(-1) as LogEntry, 4),
      ...createEntriesBefore(entries.at(-10) as LogEntry, 10),
    ],
  };
}

const ENTRY_DETAIL_STATEMENT = /FROM entries WHERE id = \?/;

export const historyScenarios: ScenarioMap = {
  'history-loading': createLoadingScenario(HISTORY_STATEMENTS.page),
  'history-failure': createFailureScenario(HISTORY_STATEMENTS.page),
  'history-next-page-failure': createFailureScenario(HISTORY_STATEMENTS.nextPage),
  'entry-loading': createLoadingScenario(ENTRY_DETAIL_STATEMENT),
  'entry-failure': createFailureScenario(ENTRY_DETAIL_STATEMENT),
  'calendar-busy-days': { createData: createBusyDayLog },
  'calendar-loading': createLoadingScenario(HISTORY_STATEMENTS.month),
  'calendar-failure': createFailureScenario(HISTORY_STATEMENTS.month),
  'calendar-months-failure': createFailureScenario(HISTORY_STATEMENTS.monthCounts),
};
