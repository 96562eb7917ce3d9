import { screen } from '@testing-library/react-native';

import {
  getHistoryRows,
  openEntryDetail,
  openTab,
  pickEntryTime,
  pressButton,
  saveEntry,
} from '../actions';
import { getTimeBeforeNow } from '../createDevice';
import {
  changeHealthAccess,
  deleteNewestEntry,
  editNewestEntry,
  getSampleKinds,
  renderLinkedApp,
  setHealthLink,
} from './healthActions';
import { createEntry } from '../fakes/records';
import { failStatements } from '../fakes/statementFaults';

const entries = [createEntry(getTimeBeforeNow({ hours: 1 }), { mood: 2, tags: ['headache'] })];

describe('saving', () => {
  test('does not wait for Health', async () => {
    const { fakes } = await renderLinkedApp();
    fakes.health.latencyMs = 60_000;

    await saveEntry({ mood: 2 });

    expect(screen.getByRole('status')).toBeOnTheScreen();
    expect(fakes.health.samples).toEqual([]);
  });

  test('stores the UUID that Health returns', async () => {
    const { fakes, sqlite } = await renderLinkedApp();
    jest.spyOn(fakes.health, 'writeSample').mockResolvedValue('sample-1');

    await saveEntry({ mood: 2 });

    expect(sqlite.selectRows('SELECT kind, sampleUuid FROM healthLinks')).toEqual([
      { kind: 'mood', sampleUuid: 'sample-1' },
    ]);
  });
});

describe('editing', () => {
  test('replaces the samples with the new values', async () => {
    const { fakes } = await renderLinkedApp({ entries });

    await editNewestEntry({ mood: 5, tags: ['Headache', 'Fatigue'] });

    expect(fakes.health.samples).toMatchObject([{ kind: 'fatigue' }, { kind: 'mood', mood: 5 }]);
  });

  test('moves the samples to a new time', async () => {
    const { fakes } = await renderLinkedApp({ entries });
    const createdAt = getTimeBeforeNow({ hours: 5 });
    await openEntryDetail();
    await pressButton('Edit');

    await pickEntryTime(createdAt);
    await pressButton('Save');

    expect(fakes.health.samples).toMatchObject([{ createdAt }, { createdAt }]);
  });

  test('only removes the outdated sample while the link is off', async () => {
    const { fakes } = await renderLinkedApp({ entries });
    await setHealthLink(false);

    await editNewestEntry({ mood: 5 });

    expect(getSampleKinds(fakes)).toEqual(['headache']);
  });
});

describe('deleting', () => {
  test('keeps the samples of other entries', async () => {
    const olderEntry = createEntry(getTimeBeforeNow({ hours: 2 }));
    const { fakes } = await renderLinkedApp({ entries: [...entries, olderEntry] });

    await deleteNewestEntry(fakes);

    expect(fakes.health.samples).toMatchObject([{ entryId: olderEntry.id }]);
  });

  test('removes the samples while the link is off', async () => {
    const { fakes } = await renderLinkedApp({ entries });
    await setHealthLink(false);

    await deleteNewestEntry(fakes);

    expect(fakes.health.samples).toEqual([]);
  });

  test('counts a sample that the user removed in Health as deleted', async () => {
    const { fakes, sqlite } = await renderLinkedApp({ entries });
    fakes.health.samples = [];

    await deleteNewestEntry(fakes);

    expect(screen.queryByText(/^Couldn't/)).not.toBeOnTheScreen();
    expect(sqlite.selectRows('SELECT * FROM pendingHealthOperations')).toEqual([]);
  });

  test('removes the allowed kind although another is denied', async () => {
    const { fakes } = await renderLinkedApp({ entries });
    await changeHealthAccess(fakes, ['mood']);

    await deleteNewestEntry(fakes);

    expect(getSampleKinds(fakes)).toEqual(['headache']);
  });

  test('removes the sample of a denied kind once access is back', async () => {
    const { fakes } = await renderLinkedApp({ entries });
    await changeHealthAccess(fakes, ['mood']);
    await deleteNewestEntry(fakes);

    await changeHealthAccess(fakes, ['headache', 'mood']);

    expect(fakes.health.samples).toEqual([]);
  });
});

describe('a failed write', () => {
  async function saveWithFailingWrites() {
    const app = await renderLinkedApp();
    app.fakes.health.shouldFailWrites = true;
    await saveEntry({ mood: 2 });
    app.fakes.health.shouldFailWrites = false;
    return app;
  }

  test('shows the banner', async () => {
    await saveWithFailingWrites();

    expect(screen.getByText("Couldn't write to Health")).toBeOnTheScreen();
  });

  test('keeps the entry', async () => {
    await saveWithFailingWrites();

    await openTab('History');

    expect(getHistoryRows()).toHaveLength(1);
  });

  test('is retried at the next launch', async () => {
    const { fakes, restartApp } = await saveWithFailingWrites();

    await restartApp();

    expect(getSampleKinds(fakes)).toEqual(['mood']);
  });

  test('is not retried after the link is turned off', async () => {
    const { fakes, restartApp } = await saveWithFailingWrites();
    await setHealthLink(false);

    await restartApp();

    expect(fakes.health.samples).toEqual([]);
  });

  test('blocks no later write', async () => {
    const { fakes } = await saveWithFailingWrites();
    jest.spyOn(fakes.health, 'writeSample').mockRejectedValueOnce('The retry fails too');

    await saveEntry({ mood: 5 });

    expect(fakes.health.samples).toMatchObject([{ mood: 5 }]);
  });
});

describe('a failed removal', () => {
  async function deleteWithFailingRemovals() {
    const app = await renderLinkedApp({ entries });
    app.fakes.health.shouldFailDeletes = true;
    await deleteNewestEntry(app.fakes);
    app.fakes.health.shouldFailDeletes = false;
    return app;
  }

  test('shows its own banner', async () => {
    await deleteWithFailingRemovals();

    expect(screen.getByText("Couldn't remove from Health")).toBeOnTheScreen();
  });

  test('is retried at the next launch', async () => {
    const { fakes, restartApp } = await deleteWithFailingRemovals();

    await restartApp();

    expect(fakes.health.samples).toEqual([]);
  });
});

test('leaves no duplicate if the link of a written sample cannot be stored', async () => {
  const { fakes, restartApp } = await renderLinkedApp();
  failStatements(fakes, /^INSERT INTO healthLinks/);
  await saveEntry({ mood: 2 });

  await restartApp();

  expect(fakes.health.calls.filter((call) => call === 'writeSample')).toHaveLength(2);
  expect(getSampleKinds(fakes)).toEqual(['mood']);
});

test('shows a banner if the pending operations cannot be read', async () => {
  const { fakes } = await renderLinkedApp();
  failStatements(fakes, /FROM pendingHealthOperations/);

  await saveEntry({ mood: 2 });

  expect(screen.getByText("Couldn't update Health")).toBeOnTheScreen();
});
