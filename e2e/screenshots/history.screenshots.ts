import type { Page } from '@playwright/test';

import { getHistoryRows, openTab, pressButton } from '../fixtures';
import {
  applyFilters,
  getSearchField,
  openCalendar,
  scrollListUntilVisible,
  selectFilters,
} from '../historyActions';
import { captureScreen } from './captureScreen';

const FILTER_NAMES = ['Mood 1, Very low', 'Mood 2, Low', 'Condition 2', 'Headache'];

async function openList(page: Page) {
  await openTab(page, 'History');
  await getHistoryRows(page).first().waitFor();
}

async function openDecember(page: Page) {
  await openCalendar(page);
  await pressButton(page, 'Previous month');
  await page.getByText('December 2026').waitFor();
}

captureScreen('history-list', 'row-states', openList);

captureScreen('history-list-end', 'row-states', async (page) => {
  await openList(page);
  await scrollListUntilVisible(page, page.getByText('(UTC+13:00)'));
});

captureScreen('history-empty', 'fresh-install', async (page) => {
  await openTab(page, 'History');
  await page.getByText('No entries yet.').waitFor();
});

captureScreen('history-loading', 'history-loading', async (page) => {
  await openTab(page, 'History');
  await page.getByLabel('Loading').waitFor();
});

captureScreen('history-failure', 'history-failure', async (page) => {
  await openTab(page, 'History');
  await page.getByText("Couldn't load your entries").waitFor();
});

captureScreen('history-next-page-failure', 'history-next-page-failure', async (page) => {
  await openList(page);
  await scrollListUntilVisible(page, page.getByText('Try again'));
});

captureScreen('history-search', 'sample-log', async (page) => {
  await openList(page);
  await getSearchField(page).fill('after');
  await page.getByText('of 250 entries').waitFor();
});

captureScreen('history-no-results', 'sample-log', async (page) => {
  await openList(page);
  await getSearchField(page).fill('thunder');
  await page.getByText('No matching entries').waitFor();
});

captureScreen('history-symptom-search', 'row-states', async (page) => {
  await openList(page);
  await getSearchField(page).fill('headache');
  await page.getByText('Filter by Headache').waitFor();
});

captureScreen('history-filter-sheet-no-matches', 'row-states', async (page) => {
  await openList(page);
  await selectFilters(page, ['Mood 5, Very good', 'Headache']);
  await page.getByText('No matches').waitFor();
});

captureScreen('history-filter-sheet', 'sample-log', async (page) => {
  await openList(page);
  await selectFilters(page, []);
});

captureScreen('history-filter-sheet-selected', 'sample-log', async (page) => {
  await openList(page);
  await selectFilters(page, FILTER_NAMES);
});

captureScreen('history-filtered', 'sample-log', async (page) => {
  await openList(page);
  await applyFilters(page, FILTER_NAMES);
});

captureScreen('calendar-month', 'sample-log', async (page) => {
  await openDecember(page);
  await pressButton(page, /^Thursday, December 17/);
  await page.getByRole('heading', { name: 'December 17' }).waitFor();
});

captureScreen('calendar-busy-days', 'calendar-busy-days', async (page) => {
  await openCalendar(page);
  await page.getByText('January 2027').waitFor();
});

captureScreen('calendar-empty-day', 'sample-log', async (page) => {
  await openDecember(page);
  await pressButton(page, /^Sunday, December 13/);
  await page.getByText('No entries on this day').waitFor();
});

captureScreen('calendar-filtered', 'sample-log', async (page) => {
  await openDecember(page);
  await applyFilters(page, ['Headache']);
});

captureScreen('calendar-months', 'one-year', async (page) => {
  await openDecember(page);
  await pressButton(page, /choose a month$/);
  await page.getByRole('heading', { name: '2026', exact: true }).waitFor();
});

captureScreen('calendar-months-failure', 'calendar-months-failure', async (page) => {
  await openCalendar(page);
  await pressButton(page, /choose a month$/);
  await page.getByText("Couldn't load the months").waitFor();
});

captureScreen('calendar-loading', 'calendar-loading', async (page) => {
  await openCalendar(page);
  await page.getByLabel('Loading').waitFor();
});

captureScreen('calendar-failure', 'calendar-failure', async (page) => {
  await openCalendar(page);
  await page.getByText("Couldn't load this month").waitFor();
});
