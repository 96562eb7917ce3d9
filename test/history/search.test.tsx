import { screen } from '@testing-library/react-native';

import { FONT_FAMILIES } from '../../src/constants/typography';
import {
  enterText,
  getHistoryRows,
  openTab,
  pressAlertButton,
  pressButton,
  saveEntry,
} from '../actions';
import { createHourlyEntries, expectRows, renderHistory, searchNotes } from './historyActions';
import { HISTORY_STATEMENTS } from '../fakes/historyStatements';
import { failStatements } from '../fakes/statementFaults';

function renderNotes(notes) {
  return renderHistory({ entries: createHourlyEntries(notes.map((note) => ({ note }))) });
}

test.each([
  ['ubel', 'Übelkeit am Nachmittag'],
  ['ÜBEL', 'ubel'],
  ['頭痛', '朝から頭痛'],
  ['heiss', 'Zu heiß'],
  ['ΚΟΥΡΑΣ', 'κούραση'],
  ["couldn't", 'Couldn’t sleep'],
  ['couldn’t', "Couldn't sleep"],
  ['😀', 'better 😀'],
  ['au\0ra', 'aura'],
])('finds %j in %j', async (searchText, note) => {
  await renderNotes(['busy day', note, null]);

  await searchNotes(searchText);

  expectRows([note]);
});

test.each(['%', '_', "'", '"', '\\', '?', "' OR 1=1 --"])(
  'treats %s as plain text',
  async (text) => {
    await renderNotes(['busy day', `a${text}b`]);

    await searchNotes(text);

    expectRows([`a${text}b`]);
  },
);

test('requires every word, in any order', async () => {
  await renderNotes(['left shoulder', 'left eye', 'dry eyes']);

  await searchNotes('eye left');

  expectRows(['left eye']);
});

test('ignores a search of only spaces', async () => {
  await renderNotes(['busy day', null]);

  await searchNotes('  ');

  expect(getHistoryRows()).toHaveLength(2);
  expect(screen.queryByText(/of 2 entries/)).toBeNull();
});

test('shows the line of a note that matches', async () => {
  await renderNotes(['Dull ache\nEased after a nap']);

  await searchNotes('nap');

  expect(screen.getByText('…Eased after a nap')).toBeOnTheScreen();
});

test('highlights the word that matches', async () => {
  await renderNotes(['Übelkeit am Nachmittag']);

  await searchNotes('ubel');

  expect(screen.getByText('Übelkeit')).toHaveStyle({ fontFamily: FONT_FAMILIES.semibold });
});

test('counts the matches beyond the first page', async () => {
  await renderNotes([...Array(25).fill('aura'), 'busy day']);

  await searchNotes('aura');

  expect(screen.getByText('25 of 26 entries')).toBeOnTheScreen();
});

test('announces the match count', async () => {
  const { fakes } = await renderNotes(['aura', 'busy day']);

  await searchNotes('aura');

  expect(fakes.accessibility.announcements).toContain('1 of 2 entries');
});

test('shows every entry again after Clear search', async () => {
  await renderNotes(['aura', 'busy day']);
  await searchNotes('aura');

  await pressButton('Clear search');

  expectRows(['aura', 'busy day']);
});

test('keeps the same search field mounted through results, no results and a failure', async () => {
  const { fakes } = await renderNotes(['aura']);
  const field = screen.getByLabelText('Search notes');

  await searchNotes('a');
  await searchNotes('ax');
  await searchNotes('');
  failStatements(fakes, HISTORY_STATEMENTS.page);
  await searchNotes('au');

  expect(screen.getByText("Couldn't load your entries")).toBeOnTheScreen();
  expect(field).toBeOnTheScreen();
});

describe('a search without a match', () => {
  test('shows the no-results state', async () => {
    await renderNotes(['busy day']);

    await searchNotes('thunder');

    expect(screen.getByText('No matching entries')).toBeOnTheScreen();
  });

  test('ends on Show all entries', async () => {
    await renderNotes(['busy day']);
    await searchNotes('thunder');

    await pressButton('Show all entries');

    expectRows(['busy day']);
    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  });
});

test('finds an entry by its edited note', async () => {
  await renderNotes(['busy day', 'quiet day']);
  await pressButton(/busy day/);
  await pressButton('Edit');
  await enterText('Note', 'Übelkeit');
  await pressButton(/^Save/);
  await openTab('History');

  await searchNotes('ubel');

  expectRows(['Übelkeit']);
});

test('ends the search when the log becomes empty', async () => {
  const { fakes } = await renderNotes(['aura']);
  await searchNotes('aura');
  await pressButton(/^Entry of/);
  await pressButton('Delete entry');
  await pressAlertButton(fakes, 'Delete');

  await pressButton('Go to Now');
  await saveEntry({ mood: 4, note: 'busy day' });
  await openTab('History');

  expectRows(['busy day']);
});
