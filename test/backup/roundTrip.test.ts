import * as fc from 'fast-check';

import { selectStoredLog } from './backupActions';
import { createBackupText, createPickedFile } from './backupFiles';
import { generateSampleLog, LOG_SIZES } from '../../dev/sampleLog';
import { RATINGS, SYMPTOM_TAGS } from '../../src/domain/entry';
import { EMPTY_FORM_VALUES } from '../../src/domain/entryForm';
import { hasRating } from '../../src/domain/entryValidation';
import { MAX_NOTE_LENGTH, sanitizeNote } from '../../src/domain/note';
import { toTimestamp } from '../../src/domain/time';
import { TRENDS } from '../../src/domain/trend';
import { createServices } from '../../src/services/createServices';
import { createDevice, type DeviceOptions, NOW } from '../createDevice';

const RUN_PARAMETERS = { seed: 20270109, numRuns: 50 };

// The constant makes records share a timestamp.
const timestampArbitrary = fc.oneof(
  fc.constant(NOW),
  fc.integer({ min: 0, max: Date.UTC(2100, 0) }).map(toTimestamp),
);
const ratingArbitrary = fc.constantFrom(null, ...RATINGS);
const noteArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
      fc.constantFrom('"', "'", '\\', '\n', '\r', '\t', '\u2028', '😀'),
    ),
    maxLength: MAX_NOTE_LENGTH,
    size: 'max',
  })
  .map((text) => sanitizeNote(text) || null);
const readingArbitrary = fc.record({
  id: fc.uuid(),
  takenAt: timestampArbitrary,
  hPa: fc.integer({ min: 8000, max: 11_000 }).map((tenths) => tenths / 10),
});

function createEntryArbitrary(readings) {
  return fc
    .record({
      id: fc.uuid(),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
      utcOffsetMinutes: fc.integer({ min: -840, max: 840 }),
      mood: ratingArbitrary,
      condition: ratingArbitrary,
      tags: fc.subarray([...SYMPTOM_TAGS]),
      note: fc.option(noteArbitrary),
      trend: fc.constantFrom(...TRENDS),
      reading: fc.constantFrom({ id: null, hPa: null }, ...readings),
    })
    .filter(hasRating)
    .map(({ reading, ...entry }) => ({
      ...entry,
      pressureHPa: reading.hPa,
      readingId: reading.id,
    }));
}

const logArbitrary = fc
  .uniqueArray(readingArbitrary, { selector: ({ id }) => id })
  .chain((readings) =>
    fc
      .uniqueArray(createEntryArbitrary(readings), { selector: ({ id }) => id })
      .map((entries) => ({ readings, entries })),
  );

function ignoreProgress() {}

/** Starts the services on a phone without a sensor, so that no reading is added during a test. */
async function startPhone(options: DeviceOptions = {}) {
  const { fakes, gateways, sqlite } = await createDevice(options);
  fakes.pressureSource.samplesHPa = null;
  const services = await createServices(gateways);
  await jest.advanceTimersByTimeAsync(0);

  async function saveBackup(onProgress = ignoreProgress) {
    await services.backup.shareBackup(onProgress);
    return fakes.files.sharedFiles.at(-1).text;
  }

  async function restoreBackup(text: string, onProgress = ignoreProgress) {
    fakes.files.pickFile = () => Promise.resolve(createPickedFile(text));
    // Validation waits for a timer between its batches.
    const [backup] = await Promise.all([
      services.backup.pickBackup(ignoreProgress),
      jest.advanceTimersByTimeAsync(1000),
    ]);
    return services.backup.restoreBackup(backup, onProgress);
  }

  return { fakes, services, saveBackup, restoreBackup, selectLog: () => selectStoredLog(sqlite) };
}

test('backup, Delete all and restore give back an identical log', async () => {
  const property = fc.asyncProperty(logArbitrary, async (log) => {
    const phone = await startPhone(log);
    const initialLog = phone.selectLog();
    const backupText = await phone.saveBackup();
    await phone.services.deleteAll.deleteAllData(ignoreProgress);

    const counts = await phone.restoreBackup(backupText);

    expect(counts.addedEntryCount).toBe(log.entries.length);
    expect(phone.selectLog()).toEqual(initialLog);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

test('restoring a second time changes nothing', async () => {
  const property = fc.asyncProperty(logArbitrary, async (log) => {
    const backupText = await (await startPhone(log)).saveBackup();
    const newPhone = await startPhone();
    await newPhone.restoreBackup(backupText);
    const restoredLog = newPhone.selectLog();

    const counts = await newPhone.restoreBackup(backupText);

    expect(counts).toMatchObject({
      addedEntryCount: 0,
      updatedEntryCount: 0,
      addedReadingCount: 0,
    });
    expect(newPhone.selectLog()).toEqual(restoredLog);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

test('restores a note of the maximum length that ends in a lone surrogate', async () => {
  const oldPhone = await startPhone();
  const text = 'a'.repeat(MAX_NOTE_LENGTH - 1);
  await oldPhone.services.entries.createEntry({
    ...EMPTY_FORM_VALUES,
    mood: 3,
    note: `${text}\uD83D`,
  });
  const backupText = await oldPhone.saveBackup();
  const newPhone = await startPhone();

  await newPhone.restoreBackup(backupText);

  expect(newPhone.selectLog().entries).toMatchObject([{ note: `${text}\uFFFD` }]);
});

test('leaves the log unchanged whichever statement of a restore fails', async () => {
  const backupText = createBackupText({ settings: { unit: 'mb', appearance: 'dark' } });
  const referencePhone = await startPhone();
  const statements = [];
  referencePhone.fakes.database.onStatement = (sql) => statements.push(sql);
  await referencePhone.restoreBackup(backupText);
  expect(statements).toContain('COMMIT');

  for (const failingSql of statements.slice(0, statements.indexOf('COMMIT') + 1)) {
    const phone = await startPhone();
    const initialLog = phone.selectLog();
    phone.fakes.database.onStatement = (sql) => {
      if (sql === failingSql) {
        throw new Error('disk I/O error');
      }
    };

    await expect(phone.restoreBackup(backupText)).rejects.toThrow('disk I/O error');

    expect(phone.selectLog()).toEqual(initialLog);
  }
});

describe('a log of several batches', () => {
  const log = generateSampleLog(LOG_SIZES.oneYear, NOW);

  test('is identical on a new phone', async () => {
    const oldPhone = await startPhone(log);
    const backupText = await oldPhone.saveBackup();
    const newPhone = await startPhone();

    await newPhone.restoreBackup(backupText);

    expect(newPhone.selectLog()).toEqual(oldPhone.selectLog());
  });

  test('reports the progress of a restore after each batch', async () => {
    const phone = await startPhone(log);
    const percentages = [];

    await phone.restoreBackup(await phone.saveBackup(), (fraction) =>
      percentages.push(Math.round(fraction * 100)),
    );

    expect(percentages).toEqual([18, 36, 55, 73, 91, 95, 100]);
  });

  test('is backed up from one snapshot while an entry is deleted', async () => {
    const phone = await startPhone(log);
    let deletion;

    const backupText = await phone.saveBackup(() => {
      deletion ??= phone.services.entries.deleteEntry(log.entries.at(-1).id);
    });
    await deletion;

    expect(JSON.parse(backupText).entries).toHaveLength(log.entries.length);
  });

  test('is not restored in part when the second batch of entries fails', async () => {
    const backupText = await (await startPhone(log)).saveBackup();
    const newPhone = await startPhone();
    let entryBatchCount = 0;
    newPhone.fakes.database.onStatement = (sql) => {
      if (sql.includes('INSERT INTO entries') && ++entryBatchCount === 2) {
        throw new Error('database or disk is full');
      }
    };

    await expect(newPhone.restoreBackup(backupText)).rejects.toThrow('disk is full');

    expect(newPhone.selectLog()).toMatchObject({ entries: [], readings: [] });
  });
});
