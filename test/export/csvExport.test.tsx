import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { parse } from 'papaparse';

import { ENTRY_BATCH_SIZE } from '../../src/data/bulkQueries';
import { openTab, pressButton, saveEntry } from '../actions';
import type { DeviceOptions } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

const ENTRY = createEntry('2027-01-08T12:00Z');

async function exportLog(options: DeviceOptions = { entries: [ENTRY] }) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Export CSV');
  return app;
}

async function exportRows(options: DeviceOptions) {
  const { fakes } = await exportLog(options);
  return parse(fakes.files.sharedFiles[0].text, { header: true, skipEmptyLines: true }).data;
}

test('writes a byte order mark, one header and every field of an entry', async () => {
  const reading = createReading('2027-01-08T11:55Z', 1011.1);
  const { fakes } = await exportLog({
    readings: [createReading('2027-01-08T09:55Z', 1013.2), reading],
    entries: [
      createEntry('2027-01-08T12:00Z', {
        utcOffsetMinutes: -300,
        mood: 4,
        condition: 2,
        tags: ['headache', 'lowFocus'],
        note: 'busy day',
        trend: 'falling',
        reading,
      }),
    ],
    settings: { unit: 'inHg' },
  });

  expect(fakes.files.sharedFiles[0].text.split('\r\n')).toEqual([
    '\uFEFFDate,Time,UTC offset,Mood,Condition,Headache,Fatigue,Sleepiness,Low focus,Stiff shoulders,Note,Pressure (hPa),Pressure in your unit (inHg),Trend,Net change (hPa),Covered minutes',
    '2027-01-08,07:00,UTC-05:00,4,2,1,0,0,1,0,busy day,1011.1,29.86,falling,-2.1,120',
    '',
  ]);
});

test('names the file after the current date', async () => {
  const { fakes } = await exportLog();

  expect(fakes.files.sharedFiles).toMatchObject([{ name: 'stillair-entries-2027-01-09.csv' }]);
});

test('lists the oldest entry first', async () => {
  const rows = await exportRows({
    entries: [ENTRY, createEntry('2026-03-01T12:00Z', { id: 'z' })],
  });

  expect(rows).toMatchObject([{ Date: '2026-03-01' }, { Date: '2027-01-08' }]);
});

test('writes each entry once when entries of one time span two batches', async () => {
  const notes = range(ENTRY_BATCH_SIZE + 1).map((index) => `note ${1000 + index}`);

  const rows = await exportRows({ entries: notes.map((note) => ({ ...ENTRY, id: note, note })) });

  expect(rows.map((row) => row.Note)).toEqual(notes);
});

test('uses the UTC offset that an entry was made in', async () => {
  const rows = await exportRows({
    timeZone: 'Africa/Johannesburg',
    entries: [createEntry('2026-05-27T08:00+12:00', { utcOffsetMinutes: 720 })],
  });

  expect(rows).toMatchObject([{ Date: '2026-05-27', Time: '08:00', 'UTC offset': 'UTC+12:00' }]);
});

test('leaves the cells of missing values empty', async () => {
  const [row] = await exportRows({ entries: [ENTRY] });

  expect(Object.keys(row).filter((header) => row[header] === '')).toEqual([
    'Condition',
    'Note',
    'Pressure (hPa)',
    'Pressure in your unit (hPa)',
    'Net change (hPa)',
    'Covered minutes',
  ]);
});

test('writes no net change for a single reading', async () => {
  const rows = await exportRows({
    entries: [ENTRY],
    readings: [createReading(ENTRY.createdAt, 1013)],
  });

  expect(rows).toMatchObject([{ 'Net change (hPa)': '', 'Covered minutes': '0' }]);
});

test.each(['a, "b"\nc', 'Übelkeit 頭痛 😀'])('keeps the note %j in one cell', async (note) => {
  expect(await exportRows({ entries: [{ ...ENTRY, note }] })).toMatchObject([{ Note: note }]);
});

test.each(['=1+1', '@x', '+1', '-2.1', '=1+1\nsecond line', '@x\nsecond line', '＝1+1'])(
  'marks the note %j as text for a spreadsheet',
  async (note) => {
    const rows = await exportRows({ entries: [{ ...ENTRY, note }] });

    expect(rows).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('shows progress until the share sheet closes', async () => {
  await exportLog({
    entries: [ENTRY],
    configureFakes: ({ files }) => {
      files.shareFile = () => new Promise(() => {});
    },
  });

  expect(screen.getByRole('button', { name: 'Export CSV, 100%' })).toBeOnTheScreen();
});

test('claims no success after the share sheet closes', async () => {
  await exportLog();

  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('says that there are no entries instead of sharing a file', async () => {
  const { fakes } = await exportLog({});

  expect(screen.getByRole('alert')).toHaveTextContent(/^No entries to export yet/);
  expect(fakes.files.sharedFiles).toEqual([]);
});

test('removes the notice about no entries once one is logged', async () => {
  await exportLog({});

  await openTab('Now');
  await saveEntry({ mood: 4 });
  await openTab('Settings');

  expect(screen.queryByText(/^No entries to export yet/)).toBeNull();
});

test('shows an error instead of sharing a file on a full disk', async () => {
  const { fakes } = await exportLog({
    entries: [ENTRY],
    configureFakes: ({ files }) => {
      files.isDiskFull = true;
    },
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't export the CSV.*free storage/);
  expect(fakes.files.sharedFiles).toEqual([]);
});

describe('cached files', () => {
  test('are deleted before an export', async () => {
    const { fakes } = await exportLog();
    const { uri } = fakes.files.createExportFile('earlier.pdf');

    await pressButton('Export CSV');

    expect(fakes.files.cachedFiles.has(uri)).toBe(false);
  });

  test('are deleted at the next launch', async () => {
    const { fakes, restartApp } = await exportLog();

    await restartApp();

    expect(fakes.files.cachedFiles.size).toBe(0);
  });

  test('do not prevent the launch when they cannot be deleted', async () => {
    await renderApp({
      configureFakes: ({ files }) => {
        files.deleteCachedFiles = () => {
          throw new Error('Unable to delete the directory');
        };
      },
    });

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByText("Couldn't remove temporary copies of your exports.")).toBeOnTheScreen();
  });
});
