import { fireEvent, screen } from '@testing-library/react-native';

import type { LogEntry } from '../../src/domain/entry';
import {
  advanceTime,
  enterText,
  getHistoryRows,
  openTab,
  pressButton,
  pressControl,
  runAction,
} from '../actions';
import { type DeviceOptions, getTimeBeforeNow } from '../createDevice';
import type { Fakes } from '../fakes/createFakes';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';

/** The layout that test/setup.ts gives every list. */
const ROW_HEIGHT = 180;
const VIEWPORT = { width: 393, height: 852 };

/** Returns an entry for each of `overrides`: the first is one hour old, the second two, and so on. */
export function createHourlyEntries(overrides: Partial<LogEntry>[]) {
  return overrides.map((fields, index) =>
    createEntry(getTimeBeforeNow({ hours: index + 1 }), fields),
  );
}

/** Opens History, with the question about iPhone backups already answered. */
export async function renderHistory(options: DeviceOptions = {}) {
  const app = await renderApp({ settings: { deviceBackupChoice: 'excluded' }, ...options });
  await openTab('History');
  return app;
}

export async function renderCalendar(options: DeviceOptions) {
  const app = await renderHistory(options);
  await pressControl('radio', 'Calendar');
  return app;
}

export function searchNotes(text: string) {
  return enterText('Search notes', text);
}

/** Opens the filter sheet, toggles the checkboxes named `names` and leaves the sheet open. */
export async function selectFilters(names: string[]) {
  await pressButton(/^Filters/);
  for (const name of names) {
    await pressControl('checkbox', name);
  }
}

export async function applyFilters(names: string[]) {
  await selectFilters(names);
  await pressButton('Done');
}

/** Scrolls the row at `rowIndex` to the top, and waits until the list reports it as visible. */
export async function scrollToRow(rowIndex: number) {
  const y = rowIndex * ROW_HEIGHT;
  await runAction(() =>
    fireEvent.scroll(screen.getByTestId('entry-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { ...VIEWPORT, height: y + VIEWPORT.height },
        layoutMeasurement: VIEWPORT,
      },
    }),
  );
  await advanceTime(500);
}

/** Asserts that there is exactly one row for each of `texts`, from top to bottom. */
export function expectRows(texts: string[]) {
  const rows = getHistoryRows();
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(
    texts.map((text) => expect.stringContaining(text)),
  );
}

/** Returns an array that receives each later statement. */
export function recordStatements(fakes: Fakes) {
  const statements = [];
  fakes.database.onStatement = (sql, parameters) => statements.push({ sql, parameters });
  return statements;
}
