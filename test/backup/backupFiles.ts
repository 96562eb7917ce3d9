import { createEntry, createReading } from '../fakes/records';

export const READING = createReading('2026-12-01T07:55Z', 1008.4);

export const ENTRY = createEntry('2026-12-01T08:00Z', {
  mood: 2,
  tags: ['headache'],
  note: 'from the backup',
  reading: READING,
});

/** Returns the text of a version 1 backup of `ENTRY` and `READING`. */
export function createBackupText(overrides = {}) {
  return JSON.stringify({
    format: 'stillair-backup',
    version: 1,
    createdAt: '2027-01-02T18:30:00.000Z',
    settings: { unit: 'hPa', appearance: 'system' },
    entries: [ENTRY],
    readings: [READING],
    ...overrides,
  });
}

export function createPickedFile(text: string, overrides = {}) {
  return {
    name: 'backup.json',
    sizeBytes: Buffer.byteLength(text),
    readText: () => Promise.resolve(text),
    ...overrides,
  };
}
