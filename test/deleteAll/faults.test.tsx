import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../actions';
import { NOW } from '../createDevice';
import { confirmDeleteAll, deleteAllData, openDeleteAll } from './deleteAllActions';
import { createEntry, createReading } from '../fakes/records';
import { failStatements } from '../fakes/statementFaults';
import { changeHealthAccess, getSampleKinds, renderLinkedApp } from '../health/healthActions';

const log = { readings: [createReading(NOW, 998.4)], entries: [createEntry(NOW)] };

function selectAllTables(sqlite) {
  return ['readings', 'entries', 'healthLinks', 'pendingHealthOperations', 'settings'].map(
    (table) => sqlite.selectRows(`SELECT * FROM ${table}`),
  );
}

test('shows an error if the counts cannot be loaded', async () => {
  const { fakes } = await renderLinkedApp(log);
  await openTab('Settings');
  failStatements(fakes, /count\(\*\)/);

  await pressButton('Delete all data');

  expect(screen.getByText("Couldn't count your data")).toBeOnTheScreen();
});

describe('a failure before the commit', () => {
  test.each([
    /BEGIN/,
    /FROM healthLinks/,
    /REPLACE INTO pendingHealthOperations/,
    /count\(\*\)/,
    /DELETE FROM entries/,
    /DELETE FROM readings/,
    /DELETE FROM draft/,
    /UPDATE settings/,
    /COMMIT/,
  ])('at %s is reported and changes nothing', async (sqlPattern) => {
    const { fakes, sqlite } = await renderLinkedApp(log);
    const previousTables = selectAllTables(sqlite);
    await openDeleteAll();
    failStatements(fakes, sqlPattern);

    await confirmDeleteAll();

    expect(screen.getByText("Couldn't delete your data")).toBeOnTheScreen();
    expect(selectAllTables(sqlite)).toEqual(previousTables);
    expect(getSampleKinds(fakes)).toEqual(['mood']);
  });

  test('can be retried', async () => {
    const { fakes } = await renderLinkedApp(log);
    fakes.database.shouldFailWrites = true;
    await deleteAllData();
    fakes.database.shouldFailWrites = false;

    await pressButton('Try again');

    expect(screen.getByText('Your log was deleted')).toBeOnTheScreen();
  });
});

describe('a failure after the commit is reported beside the deletion', () => {
  function expectDeletionWithNotice(notice: RegExp) {
    expect(screen.getByText('Your log was deleted')).toBeOnTheScreen();
    expect(screen.getByText(notice)).toBeOnTheScreen();
  }

  test('if Now cannot be reloaded', async () => {
    const { fakes } = await renderLinkedApp(log);
    failStatements(fakes, /FROM readings WHERE takenAt/);

    await deleteAllData();

    expectDeletionWithNotice(/may show your last reading/);
  });

  test('if the cached files cannot be deleted', async () => {
    const { fakes } = await renderLinkedApp(log);
    jest.spyOn(fakes.files, 'deleteCachedFiles').mockImplementation(() => {
      throw new Error('Operation not permitted');
    });

    await deleteAllData();

    expectDeletionWithNotice(/^Couldn't remove the temporary copies/);
  });

  test('if Health fails', async () => {
    const { fakes } = await renderLinkedApp(log);
    fakes.health.shouldFailDeletes = true;

    await deleteAllData();

    expectDeletionWithNotice(/^Some samples are still in Health\. Stillair will try again/);
  });

  test('if access to a written kind is off', async () => {
    const { fakes } = await renderLinkedApp(log);
    await changeHealthAccess(fakes, ['headache']);

    await deleteAllData();

    expectDeletionWithNotice(/still in Health because access is off/);
  });
});

test('shows no notice if access is off only for kinds that were never written', async () => {
  const { fakes } = await renderLinkedApp(log);
  await changeHealthAccess(fakes, ['mood']);

  await deleteAllData();

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('removes the remaining samples at the next launch', async () => {
  const { fakes, restartApp } = await renderLinkedApp(log);
  fakes.health.shouldFailDeletes = true;
  await deleteAllData();
  fakes.health.shouldFailDeletes = false;

  await restartApp();

  expect(fakes.health.samples).toEqual([]);
});
