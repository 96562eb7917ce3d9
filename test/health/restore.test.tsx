import { restoreFile } from '../backup/backupActions';
import { createBackupText, ENTRY, READING } from '../backup/backupFiles';
import { NOW } from '../createDevice';
import { getSampleKinds, renderLinkedApp } from './healthActions';

test('writes nothing to Health for a restored entry', async () => {
  const { fakes, sqlite } = await renderLinkedApp();

  await restoreFile(fakes, createBackupText());

  expect(sqlite.selectRows('SELECT id FROM entries')).toEqual([{ id: ENTRY.id }]);
  expect(fakes.health.samples).toEqual([]);
});

test('removes only the outdated sample of an overwritten entry', async () => {
  const { fakes } = await renderLinkedApp({ readings: [READING], entries: [ENTRY] });

  await restoreFile(fakes, createBackupText({ entries: [{ ...ENTRY, mood: 5, updatedAt: NOW }] }));

  expect(getSampleKinds(fakes)).toEqual(['headache']);
});
