import { fireEvent, screen } from '@testing-library/react-native';

import { generateSampleLog, LOG_SIZES } from '../../dev/sampleLog';
import { finishMeasurement, getHistoryRows, openTab, runAction, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { renderApp } from '../renderApp';

/** Drives the app through each operation and returns its statements with their query plans. */
async function recordStatements(logSize) {
  const statements = [];
  const { sqlite } = await renderApp({
    ...generateSampleLog(logSize, NOW),
    settings: { healthEnabled: true, healthEverEnabled: true },
    configureFakes: (fakes) => {
      fakes.database.onStatement = (sql, parameters) => statements.push({ sql, parameters });
    },
  });
  const tableNames = sqlite
    .selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map((table) => table.name);

  function listTableScans({ sql, parameters }) {
    const plan = sqlite.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    return plan
      .filter(({ detail }) => tableNames.some((name) => detail === `SCAN ${name}`))
      .map(({ detail }) => `${detail}: ${sql}`);
  }

  function flushStatements() {
    const flushed = statements.splice(0);
    return { statementCount: flushed.length, tableScans: flushed.flatMap(listTableScans) };
  }

  await finishMeasurement();
  const launch = flushStatements();
  await saveEntry({ mood: 4 });
  const save = flushStatements();
  await openTab('History');
  const firstHistoryPage = flushStatements();
  await runAction(() => fireEvent(getHistoryRows()[0], 'endReached'));
  const nextHistoryPage = flushStatements();
  screen.unmount();
  return { launch, save, firstHistoryPage, nextHistoryPage };
}

let oneYear;
let tenYears;

beforeAll(async () => {
  oneYear = await recordStatements(LOG_SIZES.oneYear);
  tenYears = await recordStatements(LOG_SIZES.tenYears);
});

describe.each(['launch', 'save', 'firstHistoryPage', 'nextHistoryPage'])('%s', (operation) => {
  test('runs as many statements with ten years of data as with one', () => {
    expect(oneYear[operation].statementCount).toBeGreaterThan(0);
    expect(tenYears[operation].statementCount).toBe(oneYear[operation].statementCount);
  });

  test('scans no table without an index', () => {
    expect(tenYears[operation].tableScans).toEqual([]);
  });
});
