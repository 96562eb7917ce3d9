import * as z from 'zod/mini';

import { type LogEntry, RATINGS, SYMPTOM_TAGS, type SymptomTag } from '../../domain/entry';
import { hasRating } from '../../domain/entryValidation';
import { getNoteLength, MAX_NOTE_LENGTH, sanitizeNote } from '../../domain/note';
import { MAX_PRESSURE_HPA, MIN_PRESSURE_HPA, type PressureReading } from '../../domain/reading';
import { APPEARANCE_PREFERENCES } from '../../domain/settings';
import { MINUTES_PER_HOUR, type Timestamp, toTimestamp } from '../../domain/time';
import { TRENDS } from '../../domain/trend';
import { PRESSURE_UNITS } from '../../domain/units';

export const BACKUP_FORMAT = 'stillair-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

const MAX_UTC_OFFSET_MINUTES = 14 * MINUTES_PER_HOUR;
const MAX_CODE_UNITS_PER_CODE_POINT = 2;

export type Schema<Output> = z.ZodMiniType<Output>;

/** Printable ASCII only: SQLite would alter a NUL character or a lone surrogate. */
const idSchema = z.string().check(z.regex(/^[ -~]{1,100}$/));

/** Converts to the stored form, then checks that the offset has not moved the year out of four digits. */
const timestampSchema = z.pipe(
  z.pipe(z.iso.datetime({ offset: true }), z.transform<string, Timestamp>(toTimestamp)),
  z.iso.datetime(),
);

const pressureSchema = z.number().check(z.gte(MIN_PRESSURE_HPA), z.lte(MAX_PRESSURE_HPA));

/** Rejects a very long list before its items are checked. */
const tagListSchema = z.pipe(
  z.custom<SymptomTag[]>((value) => Array.isArray(value) && value.length <= SYMPTOM_TAGS.length),
  z.array(z.enum(SYMPTOM_TAGS)),
);

/** Rejects a very long text before its code points are counted. */
function isNoteWithinLimit(note: string): boolean {
  return (
    note.length <= MAX_NOTE_LENGTH * MAX_CODE_UNITS_PER_CODE_POINT &&
    getNoteLength(note) <= MAX_NOTE_LENGTH
  );
}

const noteSchema = z.pipe(
  z.string().check(z.refine(isNoteWithinLimit)),
  z.transform((note) => sanitizeNote(note) || null),
);

/** The records stay unchecked here, so that they can be validated in batches. */
const recordListSchema = z.custom<unknown[]>(Array.isArray);

/** The fields that every version of the format has. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.optional(z.unknown()),
});

export const envelopeSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: z.object({ unit: z.enum(PRESSURE_UNITS), appearance: z.enum(APPEARANCE_PREFERENCES) }),
  entries: recordListSchema,
  readings: recordListSchema,
});

export const readingSchema: Schema<PressureReading> = z.object({
  id: idSchema,
  takenAt: timestampSchema,
  hPa: pressureSchema,
});

/** The timestamps may be in any order and in the future, as they are after the clock is set back. */
export const entrySchema: Schema<LogEntry> = z
  .object({
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    utcOffsetMinutes: z.int().check(z.gte(-MAX_UTC_OFFSET_MINUTES), z.lte(MAX_UTC_OFFSET_MINUTES)),
    mood: z.nullable(z.literal(RATINGS)),
    condition: z.nullable(z.literal(RATINGS)),
    tags: z.pipe(
      tagListSchema,
      z.transform((tags) => SYMPTOM_TAGS.filter((tag) => tags.includes(tag))),
    ),
    note: z.nullable(noteSchema),
    pressureHPa: z.nullable(pressureSchema),
    trend: z.enum(TRENDS),
    readingId: z.nullable(idSchema),
  })
  .check(z.refine(hasRating, { path: ['mood'] }));

export type BackupHeader = Omit<z.infer<typeof envelopeSchema>, 'entries' | 'readings'>;

export interface Backup extends BackupHeader {
  entries: LogEntry[];
  readings: PressureReading[];
}
