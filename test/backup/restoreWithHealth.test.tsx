import { restoreFile } from './backupActions';
import { createBackupText, ENTRY, READING } from './backupFiles';
import { getSampleKinds, renderLinkedApp } from '../health/healthActions';
import { renderApp } from '../renderApp';

const EDITED_ENTRY = { ...ENTRY, updatedAt: '2026-12-02T08:00:00.000Z', tags: ['fatigue'] };

test('writes no restored entry to Health', async () => {
  const { fakes, sqlite } = await renderLinkedApp();

  await restoreFile(fakes, createBackupText());

  expect(sqlite.selectRows('SELECT id FROM entries')).toEqual([{ id: ENTRY.id }]);
  expect(fakes.health.samples).toEqual([]);
});

test('removes the outdated sample of an overwritten entry without writing a new one', async () => {
  const { fakes } = await renderLinkedApp({ entries: [ENTRY], readings: [READING] });

  await restoreFile(fakes, createBackupText({ entries: [EDITED_ENTRY] }));

  expect(getSampleKinds(fakes)).toEqual(['mood']);
});

test('makes no Health call if the link was never on', async () => {
  const { fakes } = await renderApp({ entries: [ENTRY], readings: [READING] });

  await restoreFile(fakes, createBackupText({ entries: [EDITED_ENTRY] }));

  expect(fakes.health.calls).toEqual([]);
});
