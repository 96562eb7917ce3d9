import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { PAGE_SIZE } from '../../src/services/history/entryPages';
import { openTab, pressAlertButton, pressButton, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import {
  createHourlyEntries,
  recordStatements,
  renderHistory,
  scrollToRow,
  searchNotes,
} from './historyActions';
import { HISTORY_STATEMENTS } from '../fakes/historyStatements';
import { createEntry } from '../fakes/records';
import { failStatements } from '../fakes/statementFaults';
import { renderApp } from '../renderApp';

const NOTES = range(50).map((index) => `note ${index}`);
const ENTRIES = createHourlyEntries(NOTES.map((note) => ({ note })));
const ROWS_PER_SCREEN = 4;

/** Scrolls down one screen at a time and returns every note that was rendered. */
async function scrollThroughRows(rowCount) {
  const notes = new Set();
  for (const rowIndex of range(0, rowCount, ROWS_PER_SCREEN)) {
    await scrollToRow(rowIndex);
    for (const row of screen.getAllByLabelText(/^Entry of/)) {
      notes.add(/note \d+/.exec(row.props.accessibilityLabel)[0]);
    }
  }
  return notes;
}

function getPageLimits(statements) {
  return statements
    .filter(({ sql }) => HISTORY_STATEMENTS.page.test(sql))
    .map(({ parameters }) => parameters.at(-1));
}

test('opens with one page, in two statements', async () => {
  const { fakes } = await renderApp({
    entries: ENTRIES,
    settings: { deviceBackupChoice: 'excluded' },
  });
  const statements = recordStatements(fakes);

  await openTab('History');

  expect(statements).toHaveLength(2);
  expect(getPageLimits(statements)).toEqual([PAGE_SIZE]);
});

test('reaches every entry by scrolling', async () => {
  await renderHistory({ entries: ENTRIES });

  expect(await scrollThroughRows(NOTES.length)).toEqual(new Set(NOTES));
});

test('reaches every entry when all have the same createdAt', async () => {
  await renderHistory({ entries: NOTES.map((note) => createEntry(NOW, { id: note, note })) });

  expect(await scrollThroughRows(NOTES.length)).toEqual(new Set(NOTES));
});

test('requests each further page once', async () => {
  const { fakes } = await renderHistory({ entries: ENTRIES });
  const statements = recordStatements(fakes);

  await scrollThroughRows(NOTES.length);

  expect(getPageLimits(statements)).toEqual([PAGE_SIZE, PAGE_SIZE]);
});

test('applies a search to further pages', async () => {
  const matchingNotes = NOTES.filter((_, index) => index % 2 === 0);
  await renderHistory({
    entries: createHourlyEntries(
      NOTES.map((note) => ({ note: matchingNotes.includes(note) ? `${note} aura` : note })),
    ),
  });

  await searchNotes('aura');

  expect(await scrollThroughRows(matchingNotes.length)).toEqual(new Set(matchingNotes));
});

describe('after scrolling past the first page', () => {
  async function renderScrolledHistory() {
    const app = await renderHistory({ entries: ENTRIES });
    await scrollToRow(15);
    await scrollToRow(30);
    return app;
  }

  test('a search starts at the top', async () => {
    await renderScrolledHistory();

    await searchNotes('note');

    expect(screen.getByText('note 0')).toBeOnTheScreen();
  });

  test('a search loads one page', async () => {
    const { fakes } = await renderScrolledHistory();
    const statements = recordStatements(fakes);

    await searchNotes('note');

    expect(getPageLimits(statements)).toEqual([PAGE_SIZE]);
  });

  test('deleting an entry keeps the scroll position', async () => {
    const { fakes } = await renderScrolledHistory();

    await pressButton(/note 31/);
    await pressButton('Delete entry');
    await pressAlertButton(fakes, 'Delete');

    expect(screen.queryByText('note 31')).toBeNull();
    expect(screen.getByText('note 32')).toBeOnTheScreen();
  });

  test('a change reloads one page once the list is back at the top', async () => {
    const { fakes } = await renderScrolledHistory();
    await scrollToRow(0);
    const statements = recordStatements(fakes);

    await openTab('Now');
    await saveEntry({ mood: 4 });
    await openTab('History');

    expect(getPageLimits(statements)).toEqual([PAGE_SIZE]);
  });
});

describe('a failed next page', () => {
  async function renderFailedNextPage() {
    const { fakes } = await renderHistory({ entries: ENTRIES });
    const stopFailing = failStatements(fakes, HISTORY_STATEMENTS.nextPage);
    await scrollToRow(17);
    return { stopFailing };
  }

  test('shows an error below the loaded rows', async () => {
    await renderFailedNextPage();

    expect(screen.getByText('note 19')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't load older entries.");
  });

  test('loads on Try again', async () => {
    const { stopFailing } = await renderFailedNextPage();
    stopFailing();

    await pressButton('Try again');

    expect(screen.getByText('note 20')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
