import { screen } from '@testing-library/react-native';

import { openTab, pressButton, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { createHourlyEntries, expectRows, renderHistory, searchNotes } from './historyActions';
import { HISTORY_STATEMENTS } from '../fakes/historyStatements';
import { createEntry } from '../fakes/records';
import { failStatements, suspendQueries } from '../fakes/statementFaults';
import { renderApp } from '../renderApp';

function getDayHeadings() {
  return screen.getAllByRole('heading', { name: /day/ }).map((heading) => heading.props.children);
}

describe('an empty log', () => {
  test('opens Now from its button', async () => {
    await renderHistory();

    await pressButton('Go to Now');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('has no view, search or filter control', async () => {
    await renderHistory();

    expect(screen.queryByRole('radio', { name: 'Calendar' })).toBeNull();
    expect(screen.queryByLabelText('Search notes')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Filters' })).toBeNull();
  });
});

test('lists entries newest first', async () => {
  await renderHistory({
    entries: ['2027-01-08T12:00Z', '2027-01-09T08:00Z', '2026-12-31T23:00Z'].map((time) =>
      createEntry(time),
    ),
  });

  expectRows(['Jan 9, 8:00 AM', 'Jan 8, 12:00 PM', 'Dec 31, 2026, 11:00 PM']);
});

test('shows one heading for each day', async () => {
  await renderHistory({
    entries: [
      '2027-01-09T08:00Z',
      '2027-01-09T00:00Z',
      '2027-01-08T23:59Z',
      '2027-01-07T12:00Z',
      '2026-12-31T12:00Z',
    ].map((time) => createEntry(time)),
  });

  expect(getDayHeadings()).toEqual([
    'Today',
    'Yesterday',
    'Thursday, January 7',
    'Thursday, December 31, 2026',
  ]);
});

test('puts an entry saved since the last visit at the top', async () => {
  await renderHistory({ entries: [createEntry('2027-01-09T08:00Z', { note: 'earlier' })] });
  await openTab('Now');

  await saveEntry({ mood: 4, note: 'later' });
  await openTab('History');

  expectRows(['later', 'earlier']);
});

test('shows the loading state until the first page arrives', async () => {
  await renderHistory({
    configureFakes: (fakes) => suspendQueries(fakes, HISTORY_STATEMENTS.page),
  });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText(/^No entries yet/)).toBeNull();
});

describe('a failed first page', () => {
  async function renderFailedHistory() {
    const { fakes } = await renderApp({ entries: [createEntry(NOW, { note: 'busy day' })] });
    const stopFailing = failStatements(fakes, HISTORY_STATEMENTS.page);
    await openTab('History');
    return { stopFailing };
  }

  test('shows an error', async () => {
    await renderFailedHistory();

    expect(screen.getByText("Couldn't load your entries")).toBeOnTheScreen();
  });

  test('loads on Try again', async () => {
    const { stopFailing } = await renderFailedHistory();
    stopFailing();

    await pressButton('Try again');

    expectRows(['busy day']);
  });
});

test('shows the question about iPhone backups only above the unfiltered list', async () => {
  await renderHistory({
    entries: createHourlyEntries([{ note: 'busy day' }, {}, {}]),
    settings: { deviceBackupChoice: 'unanswered' },
  });
  expect(screen.getByRole('heading', { name: /iPhone backups/ })).toBeOnTheScreen();

  await searchNotes('busy');

  expect(screen.queryByRole('heading', { name: /iPhone backups/ })).toBeNull();
});
