import { screen, within } from '@testing-library/react-native';

import { getHistoryRows } from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { renderHistory } from './historyActions';
import { createEntry, createReading } from '../fakes/records';

const READING = createReading(NOW, 1011.5);

function createEarlierReading(hours) {
  return createReading(getTimeBeforeNow({ hours }), 1013.6);
}

async function renderRow(fields, readings = []) {
  await renderHistory({ entries: [createEntry(NOW, fields)], readings });
  return within(getHistoryRows()[0]);
}

describe('the pressure of a row', () => {
  test('shows the change over a full window without the partial label', async () => {
    const row = await renderRow({ reading: READING }, [createEarlierReading(6), READING]);

    expect(row.getByText('−2.1 hPa over 6 h')).toBeOnTheScreen();
    expect(row.queryByText('partial')).toBeNull();
  });

  test('shows only the covered span of a partial window', async () => {
    const readings = [createEarlierReading(7), createEarlierReading(2), READING];

    const row = await renderRow({ reading: READING }, readings);

    expect(row.getByText('−2.1 hPa over 2 h')).toBeOnTheScreen();
    expect(row.getByText('partial')).toBeOnTheScreen();
  });

  test('shows one reading as partial and without a change', async () => {
    const row = await renderRow({ reading: READING }, [READING]);

    expect(row.getByText('One reading')).toBeOnTheScreen();
    expect(row.getByText('partial')).toBeOnTheScreen();
    expect(row.queryByText(/ over /)).toBeNull();
  });

  test('shows no value without readings', async () => {
    const row = await renderRow({});

    expect(row.getByText('No pressure data')).toBeOnTheScreen();
    expect(row.queryByText(/hPa|partial/)).toBeNull();
  });
});

test('shows "No mood" for an entry with only a condition', async () => {
  const row = await renderRow({ mood: null, condition: 4 });

  expect(row.getByText('No mood')).toBeOnTheScreen();
  expect(row.getByText('Condition 4')).toBeOnTheScreen();
});

test('shows "No condition" for an entry with only a mood', async () => {
  const row = await renderRow({ mood: 5, condition: null });

  expect(row.getByText('Very good')).toBeOnTheScreen();
  expect(row.getByText('No condition')).toBeOnTheScreen();
});

test('shows each symptom', async () => {
  const row = await renderRow({ tags: ['fatigue', 'stiffShoulders'] });

  expect(row.getByText('Fatigue')).toBeOnTheScreen();
  expect(row.getByText('Stiff shoulders')).toBeOnTheScreen();
});

test('shows only the first line of a note', async () => {
  const row = await renderRow({ note: 'Dull ache\nEased later' });

  expect(row.getByText('Dull ache')).toBeOnTheScreen();
  expect(row.queryByText(/Eased later/)).toBeNull();
});

test('describes the whole row to VoiceOver', async () => {
  await renderRow(
    { mood: 4, condition: 3, tags: ['headache'], note: 'busy day', reading: READING },
    [createEarlierReading(2), READING],
  );

  expect(screen.getByRole('button', { name: /^Entry of/ })).toHaveAccessibleName(
    'Entry of Jan 9, 9:41 AM, Good, Condition 3, Headache, busy day, 1011.5 hPa, −2.1 hPa over 2 h, partial',
  );
});
