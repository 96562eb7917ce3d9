import fc from 'fast-check';
import { AsyncLocalStorage } from 'node:async_hooks';
import Papa from 'papaparse';

import { EMPTY_FORM_VALUES } from '../../src/domain/entryForm';
import { createServices, type Services } from '../../src/services/createServices';
import { createDevice, getTimeBeforeNow } from '../createDevice';
import { createEntry } from '../fakes/records';

const STATEMENT_LATENCY_MS = 200;
const SHARE_SHEET_DURATION_MS = 2000;
/** Longer than a measurement, so that a task can start while the reading is being stored. */
const MAX_START_DELAY_MS = 8000;

const REPORT_REQUEST = {
  dateRange: { startDate: '2026-12-11', endDate: '2027-01-09' },
  shouldIncludeNotes: true,
};

const TASKS: Record<string, (services: Services) => unknown> = {
  firstSave: ({ entries }) => entries.createEntry({ ...EMPTY_FORM_VALUES, mood: 1 }),
  secondSave: ({ entries }) => entries.createEntry({ ...EMPTY_FORM_VALUES, mood: 2 }),
  settingChange: ({ settings }) => settings.changeSettings({ appearance: 'dark' }),
  sample: ({ sampling }) => sampling.samplePressure(),
  csvExport: ({ csvExport }) => csvExport.shareCsv(jest.fn()),
  backup: ({ backup }) => backup.shareBackup(jest.fn()),
  report: ({ report }) => report.shareReport(REPORT_REQUEST, jest.fn()),
};

function waitForDelay(delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Starts each of `TASKS` after its delay, and resolves once all have finished. */
async function runTasks(startDelaysMs: number[]) {
  const { fakes, gateways, sqlite } = await createDevice({
    entries: [
      createEntry(getTimeBeforeNow({ hours: 600 }), { note: 'older note' }),
      createEntry(getTimeBeforeNow({ hours: 1 }), { note: 'newer note' }),
    ],
  });
  const services = await createServices(gateways);
  await jest.advanceTimersByTimeAsync(0);

  const taskNameStorage = new AsyncLocalStorage<string>();
  const statements = [];
  fakes.database.latencyMs = STATEMENT_LATENCY_MS;
  fakes.database.onStatement = (sql) =>
    statements.push({ sql, taskName: taskNameStorage.getStore() });

  // A recipient reads the file only when the user has chosen it in the share sheet.
  const sharedTextsByExtension = {};
  fakes.files.shareFile = async (uri) => {
    await waitForDelay(SHARE_SHEET_DURATION_MS);
    sharedTextsByExtension[uri.split('.').at(-1)] = fakes.files.cachedFiles.get(uri)?.text;
  };

  const pendingTasks = Object.entries(TASKS).map(async ([taskName, runTask], index) => {
    await waitForDelay(startDelaysMs[index]);
    await taskNameStorage.run(taskName, runTask, services);
  });
  await Promise.all([...pendingTasks, jest.advanceTimersByTimeAsync(60_000)]);
  await services.dispose();
  return { sqlite, statements, sharedTextsByExtension };
}

/** Calls `assertResult` for each of many seeded orders of the tasks. */
function forEachSchedule(assertResult: (result) => void) {
  const startDelaysMs = Object.keys(TASKS).map(() => fc.nat(MAX_START_DELAY_MS));
  return fc.assert(
    fc.asyncProperty(fc.tuple(...startDelaysMs), async (delaysMs) =>
      assertResult(await runTasks(delaysMs)),
    ),
    { seed: 1, numRuns: 20, endOnFailure: true },
  );
}

/** Returns, for each BEGIN, the tasks that ran a statement from there to the next COMMIT. */
function listTaskNamesPerTransaction(statements) {
  return statements.flatMap(({ sql }, beginIndex) => {
    if (sql !== 'BEGIN') {
      return [];
    }
    const laterStatements = statements.slice(beginIndex);
    const commitIndex = laterStatements.findIndex((statement) => statement.sql === 'COMMIT');
    return [new Set(laterStatements.slice(0, commitIndex + 1).map(({ taskName }) => taskName))];
  });
}

describe('overlapping saves, samples and exports', () => {
  test('never run a statement inside the transaction of another', () =>
    forEachSchedule(({ statements }) => {
      const transactions = listTaskNamesPerTransaction(statements);

      expect(transactions).toContainEqual(new Set(['firstSave']));
      expect(transactions.filter((taskNames) => taskNames.size !== 1)).toEqual([]);
    }));

  test('store each entry and the reading once', () =>
    forEachSchedule(({ sqlite }) => {
      const entries = sqlite.selectRows('SELECT mood FROM entries ORDER BY mood');

      expect(entries.map((entry) => entry.mood)).toEqual([1, 2, 3, 3]);
      expect(sqlite.selectRows('SELECT hPa FROM readings')).toEqual([{ hPa: 1013.2 }]);
    }));

  test('each share a whole file', () =>
    forEachSchedule(({ sharedTextsByExtension: { csv, json, html } }) => {
      const expectedNotes = expect.arrayContaining(['older note', 'newer note']);

      expect(Papa.parse(csv, { header: true }).data.map((row) => row.Note)).toEqual(expectedNotes);
      expect(JSON.parse(json).entries.map((entry) => entry.note)).toEqual(expectedNotes);
      expect(html).toMatch(/older note.*newer note.*<\/html>/s);
    }));
});
