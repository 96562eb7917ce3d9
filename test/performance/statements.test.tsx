import { fireEvent, screen } from '@testing-library/react-native';

import { generateSampleLog, LOG_SIZES } from '../../dev/sampleLog';
import { finishMeasurement, getHistoryRows, openTab, runAction, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { recordStatements } from '../history/historyActions';
import { listQueryPlanSteps } from '../queryPlan';
import { renderApp } from '../renderApp';

/** Drives the app through each operation and returns its statement count and table scans. */
async function profileOperations(logSize) {
  let statements;
  const { sqlite } = await renderApp({
    ...generateSampleLog(logSize, NOW),
    settings: { healthEnabled: true, healthEverEnabled: true },
    configureFakes: (fakes) => {
      statements = recordStatements(fakes);
    },
  });
  const tableNames = sqlite
    .selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .map((table) => table.name);

  function flushStatements() {
    const flushed = statements.splice(0);
    const tableScans = listQueryPlanSteps(sqlite, flushed).filter((step) =>
      tableNames.some((name) => step === `SCAN ${name}`),
    );
    return { statementCount: flushed.length, tableScans };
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
  oneYear = await profileOperations(LOG_SIZES.oneYear);
  tenYears = await profileOperations(LOG_SIZES.tenYears);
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
