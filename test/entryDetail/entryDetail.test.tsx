import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { Path } from 'react-native-svg';

import { PressureLine } from '../../src/components/charts/PressureLine';
import {
  doubleTapButton,
  getHistoryRows,
  openEntryDetail,
  pressAlertButton,
  pressButton,
  pressControl,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

/** Opens an entry made now. `hPaByAgeMinutes` holds its readings; age 0 is the attached one. */
async function renderDetail(hPaByAgeMinutes, { settings, ...entryFields } = {}) {
  const readings = Object.entries(hPaByAgeMinutes).map(([minutes, hPa]) =>
    createReading(getTimeBeforeNow({ minutes: Number(minutes) }), hPa),
  );
  const app = await renderApp({
    readings,
    entries: [createEntry(NOW, { reading: readings[0], ...entryFields })],
    settings,
  });
  await openEntryDetail();
  return app;
}

function getSolidLineYValues() {
  const chart = screen.getByRole('img', { name: /^Pressure chart/ });
  const [, solidLine] = chart.findByType(PressureLine).findAllByType(Path);
  return [...solidLine.props.d.matchAll(/ ([^ML]+)/g)].map(([, y]) => Number(y));
}

describe('the fields', () => {
  test('show everything that was logged', async () => {
    await renderDetail(
      { 0: 1011.5 },
      {
        mood: 4,
        condition: 3,
        tags: ['headache', 'lowFocus'],
        note: 'line 1\nline 2',
        trend: 'falling',
      },
    );

    for (const text of [
      'Good',
      'Saturday, January 9, 2027 at 9:41 AM',
      '1011.5 hPa',
      'Falling',
      '3 of 5',
      'Headache',
      'Low focus',
      'line 1\nline 2',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('add the change since the comparison reading to a window with one reading', async () => {
    await renderDetail({ 0: 1012.6, 701: 1015 });

    for (const text of ['One reading', 'partial', /^−2.4 hPa since 10:00 PM yesterday/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('say so when no pressure was recorded', async () => {
    await renderDetail({});

    expect(screen.getByText('No pressure data')).toBeOnTheScreen();
    expect(screen.getByText('Not recorded')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('counts readings every 10 minutes over 5 h 50 min as a full window', async () => {
    await renderDetail(
      Object.fromEntries(range(0, 351, 10).map((minutes) => [minutes, 1010 + minutes / 100])),
    );

    expect(screen.getByText('−3.5 hPa over 6 h')).toBeOnTheScreen();
    expect(screen.queryByText('partial')).not.toBeOnTheScreen();
  });

  test('shows a change of −0.1 hPa in inHg without a sign', async () => {
    await renderDetail({ 0: 1013, 40: 1013.1 }, { settings: { unit: 'inHg' } });

    expect(screen.getByText('0.00 inHg over 40 min')).toBeOnTheScreen();
  });

  test.each([1013, 1013.1])('draws 1013.0 to %d hPa as a nearly flat line', async (hPa) => {
    await renderDetail({ 0: hPa, 60: 1013 });

    const [startY, endY] = getSolidLineYValues();

    expect(Math.abs(endY - startY)).toBeLessThan(3);
  });

  test('switches to 48 hours', async () => {
    await renderDetail({ 0: 1013, 120: 1014, 1800: 1020 });

    await pressControl('radio', '48 h');

    expect(screen.getByText('−7.0 hPa over 30 h')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('removes the entry and returns to History after confirmation', async () => {
    const { fakes } = await renderDetail({});

    await pressButton('Delete entry');
    await pressAlertButton(fakes, 'Delete');

    expect(screen.getByText('No entries yet. Log from the Now tab.')).toBeOnTheScreen();
    expect(getHistoryRows()).toEqual([]);
  });

  test('asks once for a double tap', async () => {
    const { fakes } = await renderDetail({});
    const requestConfirmation = jest.spyOn(fakes.alerts, 'requestConfirmation');

    await doubleTapButton('Delete entry');

    expect(requestConfirmation).toHaveBeenCalledTimes(1);
  });

  test('keeps the entry on Cancel', async () => {
    const { fakes, sqlite } = await renderDetail({});

    await pressButton('Delete entry');
    await pressAlertButton(fakes, 'Cancel');

    expect(sqlite.selectRows('SELECT id FROM entries')).toHaveLength(1);
  });

  test('reports a failed write', async () => {
    const { fakes } = await renderDetail({});
    fakes.database.shouldFailWrites = true;

    await pressButton('Delete entry');
    await pressAlertButton(fakes, 'Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't delete/);
  });
});
