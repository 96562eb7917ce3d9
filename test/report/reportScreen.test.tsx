import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { advanceTime, enterText, openTab, pressButton, pressControl, saveEntry } from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { openReportScreen } from './reportActions';
import { createEntry } from '../fakes/records';

const entries = [
  createEntry('2026-07-09T23:59Z'),
  createEntry('2026-07-10T00:00Z'),
  createEntry('2026-12-10T23:59Z'),
  createEntry('2026-12-11T00:00Z', { tags: ['headache'] }),
  createEntry('2026-12-11T18:00Z', { tags: ['headache', 'fatigue'] }),
  createEntry(NOW, { tags: ['headache'] }),
];

function expectRefusal(message: RegExp) {
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
}

describe('the summary', () => {
  test('starts with the last 30 days', async () => {
    await openReportScreen({ entries });

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    expect(screen.getByText('Logged on 2 of 30 days')).toBeOnTheScreen();
  });

  test.each([
    ['30 days', '3 entries'],
    ['90 days', '4 entries'],
    ['6 months', '5 entries'],
  ])('of %s shows %s', async (presetLabel, expected) => {
    await openReportScreen({ entries });

    await pressControl('radio', presetLabel);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('counts a symptom once a day', async () => {
    await openReportScreen({ entries });

    expect(screen.getByLabelText('Headache, 2 days')).toBeOnTheScreen();
  });

  test('includes both dates of a chosen range', async () => {
    await openReportScreen({ entries });

    await enterText('Start date', '2026-07-10T12:00Z');
    await enterText('End date', '2026-12-10T12:00Z');

    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });

  test("reads a chosen date in the phone's time zone", async () => {
    await openReportScreen({ entries, timeZone: 'Pacific/Auckland' });

    await enterText('Start date', '2027-01-08T12:00+13:00');

    expect(screen.getByText('Logged on 1 of 2 days')).toBeOnTheScreen();
  });

  test('includes an entry saved while the screen was hidden', async () => {
    await openReportScreen({ entries });

    await openTab('Now');
    await saveEntry({ mood: 4 });
    await openTab('Settings');

    expect(screen.getByText('4 entries')).toBeOnTheScreen();
  });

  test('moves a preset forward at midnight', async () => {
    await openReportScreen({ entries, now: '2027-01-09T23:59:50Z' });

    await advanceTime(10_000);

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });

  test('loads on Try again after a failed query', async () => {
    const { fakes } = await openReportScreen({ entries });
    jest.spyOn(fakes.database, 'onStatement').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });
    await pressControl('radio', '90 days');
    expectRefusal(/Couldn't load your entries/);

    await pressButton('Try again');

    expect(screen.getByText('4 entries')).toBeOnTheScreen();
  });
});

test('unchecks the preset when a date is chosen', async () => {
  await openReportScreen({ entries });

  await enterText('Start date', '2027-01-01T12:00Z');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('shows the empty state for a range without entries', async () => {
  await openReportScreen();

  expect(screen.getByRole('heading', { name: 'No entries in this period' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test('refuses a reversed range', async () => {
  await openReportScreen({ entries });

  await enterText('End date', '2026-12-10T12:00Z');

  expectRefusal(/start date is after the end date/);
});

test('refuses a range of over a year', async () => {
  await openReportScreen({ entries });

  await enterText('Start date', '2026-01-08T12:00Z');

  expectRefusal(/longer than a year/);
});

test('refuses a range with over 2,000 entries', async () => {
  await openReportScreen({
    entries: range(2001).map((minutes) => createEntry(getTimeBeforeNow({ minutes }))),
  });

  expectRefusal(/more than 2,000 entries/);
});
