import { screen } from '@testing-library/react-native';

import { pressButton } from '../actions';
import {
  applyFilters,
  createHourlyEntries,
  expectRows,
  renderHistory,
  searchNotes,
  selectFilters,
} from './historyActions';

const ENTRIES = createHourlyEntries([
  { note: 'rainy morning', mood: 1, condition: 2, tags: ['headache'] },
  { note: 'rainy night', mood: 2, condition: null, tags: ['headache', 'fatigue'] },
  { note: 'long drive', mood: 2, condition: 3, tags: ['lowFocus'] },
  { note: 'day off', mood: null, condition: 3, tags: [] },
]);

beforeEach(() => renderHistory({ entries: ENTRIES }));

test.each([
  [['Mood 2, Low'], ['rainy night', 'long drive']],
  [['Condition 3'], ['long drive', 'day off']],
  [['Fatigue'], ['rainy night']],
])('filters by %j', async (names, expectedNotes) => {
  await applyFilters(names);

  expectRows(expectedNotes);
});

test.each([
  [
    ['Mood 1, Very low', 'Mood 2, Low'],
    ['rainy morning', 'rainy night', 'long drive'],
  ],
  [
    ['Condition 2', 'Condition 3'],
    ['rainy morning', 'long drive', 'day off'],
  ],
  [
    ['Fatigue', 'Low focus'],
    ['rainy night', 'long drive'],
  ],
])('matches any of %j', async (names, expectedNotes) => {
  await applyFilters(names);

  expectRows(expectedNotes);
});

test('requires a match in each group', async () => {
  await applyFilters(['Mood 2, Low', 'Headache']);

  expectRows(['rainy night']);
});

test('combines filters with the search', async () => {
  await applyFilters(['Mood 2, Low']);

  await searchNotes('rainy');

  expectRows(['rainy night']);
});

describe('the filter sheet', () => {
  test('marks the active filters when it opens again', async () => {
    await applyFilters(['Headache']);

    await pressButton('Filters, 1 active');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Headache');
  });

  test('removes a filter on its second press', async () => {
    await selectFilters(['Headache', 'Headache']);

    expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  });

  test('closes from the button that shows the match count', async () => {
    await selectFilters(['Headache']);

    await pressButton('Show 2 entries');

    expect(screen.queryByRole('heading', { name: 'Filters' })).toBeNull();
  });

  test('says when nothing matches', async () => {
    await selectFilters(['Sleepiness']);

    expect(screen.getByRole('button', { name: 'No matches' })).toBeDisabled();
  });

  test('keeps the search on Reset', async () => {
    await searchNotes('rainy');
    await selectFilters(['Mood 2, Low', 'Fatigue']);

    await pressButton('Reset');
    await pressButton('Done');

    expectRows(['rainy morning', 'rainy night']);
  });
});

test.each([
  ['Low mood', ['Mood 2, Low', 'Headache'], ['rainy morning', 'rainy night']],
  ['Headache', ['Mood 2, Low', 'Headache'], ['rainy night', 'long drive']],
  ['Condition 3', ['Mood 2, Low', 'Condition 3'], ['rainy night', 'long drive']],
])('removes only %s from its chip', async (chipLabel, names, expectedNotes) => {
  await applyFilters(names);

  await pressButton(`Remove filter: ${chipLabel}`);

  expectRows(expectedNotes);
});

test('clears the search and every filter in one tap', async () => {
  await searchNotes('rainy');
  await applyFilters(['Mood 1, Very low', 'Condition 2', 'Headache']);

  await pressButton('Clear');

  expectRows(ENTRIES.map((entry) => entry.note));
});

test('suggests removing a filter when nothing matches', async () => {
  await applyFilters(['Sleepiness']);

  expect(screen.getByText('Try removing a filter.')).toBeOnTheScreen();
});
