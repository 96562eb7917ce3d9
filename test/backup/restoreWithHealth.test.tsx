import { restoreFile } from './backupActions';
import { createBackupText, ENTRY, READING } from './backupFiles';
import { NOW } from '../createDevice';
import { getSampleKinds, renderLinkedApp } from '../health/healthActions';
import { renderApp } from '../renderApp';

function createEditedBackupText(changes) {
  return createBackupText({ entries: [{ ...ENTRY, ...changes, updatedAt: NOW }] });
}

test('writes no restored entry to Health', async () => {
  const { fakes, sqlite } = await renderLinkedApp();

  await restoreFile(fakes, createBackupText());

  expect(sqlite.selectRows('SELECT id FROM entries')).toEqual([{ id: ENTRY.id }]);
  expect(fakes.health.samples).toEqual([]);
});

test.each([
  [{ tags: ['fatigue'] }, ['mood']],
  [{ mood: 5 }, ['headache']],
])(
  'only removes the outdated sample of an entry overwritten with %j',
  async (changes, expected) => {
    const { fakes } = await renderLinkedApp({ entries: [ENTRY], readings: [READING] });

    await restoreFile(fakes, createEditedBackupText(changes));

    expect(getSampleKinds(fakes)).toEqual(expected);
  },
);

test('makes no Health call if the link was never on', async () => {
  const { fakes } = await renderApp({ entries: [ENTRY], readings: [READING] });

  await restoreFile(fakes, createEditedBackupText({ tags: ['fatigue'] }));

  expect(fakes.health.calls).toEqual([]);
});
