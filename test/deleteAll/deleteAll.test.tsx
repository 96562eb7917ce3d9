import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  fillForm,
  finishMeasurement,
  openEntryDetail,
  openTab,
  pressButton,
  runAction,
} from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createEntry, createReading } from '../fakes/records';
import { renderLinkedApp, setHealthLink } from '../health/healthActions';
import { renderApp } from '../renderApp';
import { CONFIRMATION_LABEL, deleteAllData, openDeleteAll } from './deleteAllActions';
import { openReportScreen } from '../report/reportActions';

const reading = createReading(NOW, 998.4);
const log = {
  readings: [createReading(getTimeBeforeNow({ hours: 3 }), 1001), reading],
  entries: [createEntry(NOW, { reading, tags: ['headache', 'fatigue'], note: 'private note' })],
};

describe('the confirmation', () => {
  test('counts the entries, readings and Health samples', async () => {
    await renderLinkedApp(log);

    await openDeleteAll();

    expect(screen.root).toHaveTextContent(/Entries1Pressure readings2Samples written to Health3/);
  });

  test('leaves out Health if no sample was written', async () => {
    await renderApp(log);

    await openDeleteAll();

    expect(screen.queryByText('Samples written to Health')).not.toBeOnTheScreen();
  });

  test.each([
    ['', true],
    ['DEL', true],
    ['DELETED', true],
    ['DELETE', false],
    [' delete ', false],
  ])('with the text "%s" sets the button to disabled: %s', async (text, disabled) => {
    await renderApp(log);
    await openDeleteAll();

    await enterText(CONFIRMATION_LABEL, text);

    expect(screen.getByRole('button', { name: 'Delete all data', disabled })).toBeOnTheScreen();
  });

  test('offers a backup file first', async () => {
    const { fakes } = await renderApp(log);
    await openDeleteAll();

    await pressButton('Save a backup file first');

    expect(fakes.files.sharedFiles[0].text).toContain('private note');
  });

  test('disables the deletion while the backup file is being shared', async () => {
    const { fakes } = await renderApp(log);
    jest.spyOn(fakes.files, 'shareFile').mockReturnValue(new Promise(() => undefined));
    await openDeleteAll();
    await enterText(CONFIRMATION_LABEL, 'DELETE');

    await pressButton('Save a backup file first');

    expect(screen.getByRole('button', { name: 'Delete all data' })).toBeDisabled();
  });

  test('deletes nothing on Cancel', async () => {
    const { sqlite } = await renderApp(log);
    await openDeleteAll();
    await enterText(CONFIRMATION_LABEL, 'DELETE');

    await pressButton('Cancel');

    expect(screen.queryByLabelText(CONFIRMATION_LABEL)).not.toBeOnTheScreen();
    expect(sqlite.selectRows('SELECT id FROM entries')).toHaveLength(1);
  });
});

describe('while it runs', () => {
  const LATENCY_MS = 100;

  async function startSlowDeletion() {
    const { fakes } = await renderLinkedApp(log);
    fakes.health.latencyMs = LATENCY_MS;
    await deleteAllData();
    return fakes;
  }

  test('advances the progress as samples are removed', async () => {
    await startSlowDeletion();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

    await advanceTime(2 * LATENCY_MS);

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 67 });
  });

  test('has no Cancel button', async () => {
    await startSlowDeletion();

    expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen();
  });

  test('stays on screen when a widget opens the app', async () => {
    const fakes = await startSlowDeletion();

    await runAction(() => fakes.links.openUrl('stillair://now'));

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('afterwards', () => {
  test('confirms the deletion without a warning', async () => {
    await renderLinkedApp(log);

    await deleteAllData();

    expect(screen.getByText('Your log was deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('leaves every table of the log empty', async () => {
    const { sqlite } = await renderLinkedApp(log);
    await fillForm({ mood: 2 });

    await deleteAllData();

    const tables = ['readings', 'entries', 'healthLinks', 'pendingHealthOperations', 'draft'];
    expect(tables.flatMap((table) => sqlite.selectRows(`SELECT * FROM ${table}`))).toEqual([]);
  });

  test('leaves no text of a note or a draft in the database file', async () => {
    const { sqlite } = await renderApp(log);
    await fillForm({ note: 'private draft' });

    await deleteAllData();

    expect(Buffer.from(sqlite.exportFileBytes()).includes('private')).toBe(false);
  });

  test('keeps the settings except for the time of the last save', async () => {
    const { sqlite } = await renderLinkedApp({ settings: { unit: 'inHg', lastEntrySavedAt: NOW } });
    const [previousSettings] = sqlite.selectRows('SELECT * FROM settings');

    await deleteAllData();

    expect(sqlite.selectRows('SELECT * FROM settings')).toEqual([
      { ...previousSettings, lastEntrySavedAt: null },
    ]);
  });

  test('empties the form on Now', async () => {
    await renderApp(log);
    await fillForm({ note: 'private draft' });

    await deleteAllData();
    await pressButton('Done');
    await openTab('Now');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('replaces the pressure on Now with a new reading', async () => {
    await renderApp(log);

    await deleteAllData();
    await pressButton('Done');
    await openTab('Now');
    expect(screen.queryByText('998.4 hPa')).not.toBeOnTheScreen();
    await finishMeasurement();

    expect(screen.getByText('1013.2 hPa')).toBeOnTheScreen();
  });

  test('shows the empty History in place of an open entry', async () => {
    await renderApp(log);
    await openEntryDetail();

    await deleteAllData();
    await pressButton('Done');
    await openTab('History');

    expect(screen.getByText('No entries yet. Log from the Now tab.')).toBeOnTheScreen();
  });

  test('clears the widget snapshot', async () => {
    const { fakes } = await renderApp(log);
    expect(fakes.widget.snapshot).toMatchObject({ hPa: 998.4 });

    await deleteAllData();

    expect(fakes.widget.snapshot).toBeNull();
  });

  test('leaves no cached export', async () => {
    const { fakes } = await renderApp(log);
    fakes.files.createExportFile('log.csv');

    await deleteAllData();

    expect(fakes.files.cachedFiles.size).toBe(0);
  });

  test('leaves no file of a report that was still rendering', async () => {
    const { fakes } = await openReportScreen(log);
    fakes.print.rendering = new Promise((resolve) => setTimeout(resolve, 1000));
    await pressButton('Create PDF');
    await openTab('Settings');
    await advanceTime(100);

    await deleteAllData();
    await advanceTime(1000);

    expect(fakes.files.cachedFiles.size).toBe(0);
  });

  test('keeps no reading of a measurement that was in progress', async () => {
    const { sqlite } = await renderApp();
    await advanceTime(3000);

    await deleteAllData();
    await advanceTime(3000);

    expect(sqlite.selectRows('SELECT id FROM readings')).toEqual([]);
  });

  test('leaves no sample in Health, even with the link off', async () => {
    const { fakes } = await renderLinkedApp(log);
    await setHealthLink(false);

    await deleteAllData();

    expect(fakes.health.samples).toEqual([]);
  });

  test('has made no Health call and no pending row if the link was never on', async () => {
    const { fakes, sqlite } = await renderApp(log);

    await deleteAllData();

    expect(fakes.health.calls).toEqual([]);
    expect(sqlite.selectRows('SELECT * FROM pendingHealthOperations')).toEqual([]);
  });
});
