import { range } from 'd3-array';

import { readBackup } from './readBackup';
import {
  createBackupText,
  createPickedFile,
  ENTRY,
  READING,
} from '../../../test/backup/backupFiles';

function readText(text: string, fileOverrides = {}) {
  return readBackup(createPickedFile(text, fileOverrides), () => {});
}

async function readEntry(overrides: object) {
  const { entries } = await readText(createBackupText({ entries: [{ ...ENTRY, ...overrides }] }));
  return entries[0];
}

const BACKUP = JSON.parse(createBackupText());

test.each([
  ['a byte order mark', `\uFEFF${createBackupText()}`],
  ['CRLF line endings', JSON.stringify(BACKUP, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(BACKUP, null, '\t')],
  ['reversed keys', JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse()))],
  ['unknown fields', createBackupText({ comment: 'x', entries: [{ ...ENTRY, comment: 'x' }] })],
])('reads the same content from a file with %s', async (_, text) => {
  expect(await readText(text)).toEqual(BACKUP);
});

test('accepts a file of exactly 100 MB', async () => {
  expect(await readText(createBackupText(), { sizeBytes: 100_000_000 })).toEqual(BACKUP);
});

test('reports every truncation of a backup as malformed', async () => {
  const text = createBackupText();

  for (const length of range(1, text.length)) {
    await expect(readText(text.slice(0, length))).rejects.toHaveProperty('fault.code', 'malformed');
  }
});

test.each([
  ['\uFEFF \r\n', 'empty'],
  ['null', 'foreign'],
  ['[]', 'foreign'],
  ['{\\rtf1 text}', 'foreign'],
  ['<html></html>', 'foreign'],
  ['{"format":"stillair-backup","version":2}', 'newerVersion'],
  ['{"format":"stillair-backup","version":0}', 'invalidField'],
])('rejects %j as %s', async (text, expectedCode) => {
  await expect(readText(text)).rejects.toHaveProperty('fault.code', expectedCode);
});

test.each([
  ['id', ''],
  ['id', 'a\0b'],
  ['createdAt', '2026-02-30T08:00:00.000Z'],
  ['createdAt', '2026-12-01T08:00:00'],
  ['createdAt', '2026-12-01T08:00:00+99:00'],
  ['createdAt', '9999-12-31T23:00:00-05:00'],
  ['updatedAt', 1796112000000],
  ['utcOffsetMinutes', 841],
  ['utcOffsetMinutes', -841],
  ['utcOffsetMinutes', 5.5],
  ['mood', 0],
  ['mood', 2.5],
  ['mood', '2'],
  ['mood', null],
  ['condition', 6],
  ['tags', ['nausea']],
  ['tags', 'headache'],
  ['note', undefined],
  ['pressureHPa', 799.9],
  ['pressureHPa', 1100.1],
  ['trend', 'stormy'],
])('rejects an entry whose %s is %j', async (field, value) => {
  await expect(readEntry({ [field]: value })).rejects.toHaveProperty('fault', {
    code: 'invalidField',
    record: { list: 'entries', index: 0 },
    field,
  });
});

test.each([
  ['utcOffsetMinutes', 840],
  ['utcOffsetMinutes', -840],
  ['pressureHPa', 800],
  ['pressureHPa', 1100],
  ['updatedAt', '2001-01-01T00:00:00.000Z'],
  ['createdAt', '2099-01-01T00:00:00.000Z'],
])('accepts an entry whose %s is %j', async (field, value) => {
  expect(await readEntry({ [field]: value })).toHaveProperty(field, value);
});

test.each([
  ['createdAt', '2026-12-01T08:00:00Z', '2026-12-01T08:00:00.000Z'],
  ['updatedAt', '2026-12-01T10:00:00+02:00', '2026-12-01T08:00:00.000Z'],
  ['tags', ['fatigue', 'headache', 'fatigue'], ['headache', 'fatigue']],
  ['note', ' a\0b ', 'ab'],
  ['note', '', null],
])('converts %s %j to its stored form', async (field, value, expectedValue) => {
  expect(await readEntry({ [field]: value })).toHaveProperty(field, expectedValue);
});

test('accepts a note of 500 emoji', async () => {
  const note = '😀'.repeat(500);

  expect(await readEntry({ note })).toHaveProperty('note', note);
});

test('rejects a note of 501 code points', async () => {
  await expect(readEntry({ note: 'a'.repeat(501) })).rejects.toHaveProperty('fault.field', 'note');
});

describe('with several batches of readings', () => {
  const readings = range(4000).map((index) => ({ ...READING, id: `reading-${index}` }));

  test('reports progress after each batch', async () => {
    const onProgress = jest.fn();

    await readBackup(createPickedFile(createBackupText({ entries: [], readings })), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('finds an id that repeats one of an earlier batch', async () => {
    const text = createBackupText({ entries: [], readings: [...readings, readings[0]] });

    await expect(readText(text)).rejects.toHaveProperty('fault', {
      code: 'duplicateId',
      record: { list: 'readings', index: 4000 },
    });
  });
});
