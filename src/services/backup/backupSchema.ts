// Metro bundles every locale that 'zod' and 'zod/mini' export, which makes them five times larger.
import { z } from 'zod/v3';

import { type LogEntry, type Rating, RATINGS, SYMPTOM_TAGS } from '../../domain/entry';
import { hasRating } from '../../domain/entryValidation';
import { getNoteLength, MAX_NOTE_LENGTH, sanitizeNote } from '../../domain/note';
import { MAX_PRESSURE_HPA, MIN_PRESSURE_HPA, type PressureReading } from '../../domain/reading';
import { APPEARANCE_PREFERENCES } from '../../domain/settings';
import { MINUTES_PER_HOUR, toTimestamp } from '../../domain/time';
import { TRENDS } from '../../domain/trend';
import { PRESSURE_UNITS } from '../../domain/units';

export const BACKUP_FORMAT = 'stillair-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

const MAX_UTC_OFFSET_MINUTES = 14 * MINUTES_PER_HOUR;
const MAX_CODE_UNITS_PER_CODE_POINT = 2;

export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/** Printable ASCII only: SQLite would alter a NUL character or a lone surrogate. */
const idSchema = z.string().regex(/^[ -~]{1,100}$/);

/** Converts to the stored form, whose text order is chronological only for a four-digit year. */
const timestampSchema = z
  .string()
  .datetime({ offset: true })
  .refine((text) => !Number.isNaN(Date.parse(text)))
  .transform(toTimestamp)
  .pipe(z.string().regex(/^\d{4}-/));

const pressureSchema = z.number().min(MIN_PRESSURE_HPA).max(MAX_PRESSURE_HPA);

const ratingSchema = z.custom<Rating>((value) => RATINGS.some((rating) => rating === value));

/** Rejects a very long list before its items are checked, and sorts the tags as the form does. */
const tagsSchema = z
  .custom((value) => Array.isArray(value) && value.length <= SYMPTOM_TAGS.length)
  .pipe(z.array(z.enum(SYMPTOM_TAGS)))
  .transform((tags) => SYMPTOM_TAGS.filter((tag) => tags.includes(tag)));

/** `max` rejects a very long text before its code points are counted. */
const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH * MAX_CODE_UNITS_PER_CODE_POINT)
  .pipe(z.string().refine((note) => getNoteLength(note) <= MAX_NOTE_LENGTH))
  .transform((note) => sanitizeNote(note) || null);

/** The records stay unchecked here, so that they can be validated in batches. */
const recordListSchema = z.custom<unknown[]>(Array.isArray);

/** The fields that every version of the format has. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown(),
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
    utcOffsetMinutes: z.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
    mood: ratingSchema.nullable(),
    condition: ratingSchema.nullable(),
    tags: tagsSchema,
    note: noteSchema.nullable(),
    pressureHPa: pressureSchema.nullable(),
    trend: z.enum(TRENDS),
    readingId: idSchema.nullable(),
  })
  .refine(hasRating, { path: ['mood'] });

export type BackupHeader = Omit<z.infer<typeof envelopeSchema>, 'entries' | 'readings'>;

export interface Backup extends BackupHeader {
  entries: LogEntry[];
  readings: PressureReading[];
}
