import { BackupFileError, type RecordLocation } from './backupFault';
import {
  type Backup,
  BACKUP_VERSION,
  entrySchema,
  envelopeSchema,
  readingSchema,
  type Schema,
  signatureSchema,
} from './backupSchema';
import { createProgressCounter, type ProgressCounter, type ProgressListener } from '../progress';

const VALIDATION_BATCH_SIZE = 1000;

/** Lets the screen render and handle touches, which an awaited microtask would not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

function assertSupportedFormat(json: unknown): void {
  const signature = signatureSchema.safeParse(json);
  if (!signature.success) {
    throw new BackupFileError({ code: 'foreign' });
  }
  const { version } = signature.data;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new BackupFileError({ code: 'newerVersion' });
  }
}

function parseFields<Output>(
  schema: Schema<Output>,
  value: unknown,
  record: RecordLocation | null,
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const path = result.error.issues[0]?.path ?? [];
  const field = path.filter((segment) => typeof segment === 'string').join('.');
  throw new BackupFileError({ code: 'invalidField', record, field }, { cause: result.error });
}

/** Returns the records keyed by id, in the order of `values`. */
async function parseRecords<Item extends { id: string }>(
  list: RecordLocation['list'],
  schema: Schema<Item>,
  values: readonly unknown[],
  advanceProgress: ProgressCounter,
): Promise<Map<string, Item>> {
  const itemsById = new Map<string, Item>();
  for (const [index, value] of values.entries()) {
    const item = parseFields(schema, value, { list, index });
    if (itemsById.has(item.id)) {
      throw new BackupFileError({ code: 'duplicateId', record: { list, index } });
    }
    itemsById.set(item.id, item);
    if (itemsById.size % VALIDATION_BATCH_SIZE === 0) {
      advanceProgress(VALIDATION_BATCH_SIZE);
      await yieldToEventLoop();
    }
  }
  return itemsById;
}

/** Rejects with a `BackupFileError` for the first fault in `json`. */
export async function validateBackup(json: unknown, onProgress: ProgressListener): Promise<Backup> {
  assertSupportedFormat(json);
  const envelope = parseFields(envelopeSchema, json, null);
  const recordCount = envelope.entries.length + envelope.readings.length;
  const advanceProgress = createProgressCounter(recordCount, onProgress);
  const entriesById = await parseRecords('entries', entrySchema, envelope.entries, advanceProgress);
  const readingsById = await parseRecords(
    'readings',
    readingSchema,
    envelope.readings,
    advanceProgress,
  );

  const entries = [...entriesById.values()];
  const index = entries.findIndex(
    ({ readingId }) => readingId !== null && !readingsById.has(readingId),
  );
  if (index !== -1) {
    throw new BackupFileError({ code: 'missingReading', record: { list: 'entries', index } });
  }
  return { ...envelope, entries, readings: [...readingsById.values()] };
}
