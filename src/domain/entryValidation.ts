import type { EntryContent } from './entry';
import type { EntryFormValues } from './entryForm';
import { getNoteLength, MAX_NOTE_LENGTH } from './note';
import type { Timestamp } from './time';

type ValidationCode = 'missingRating' | 'noteTooLong' | 'futureTime';
export type SaveErrorCode = ValidationCode | 'writeFailed';

class EntryValidationError extends Error {
  readonly code: ValidationCode;

  constructor(code: ValidationCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasRating({ mood, condition }: Pick<EntryContent, 'mood' | 'condition'>): boolean {
  return mood !== null || condition !== null;
}

export function assertValidEntry(values: EntryFormValues, now: Timestamp): void {
  if (!hasRating(values)) {
    throw new EntryValidationError(
      'missingRating',
      'mood or condition must be set, received null for both',
    );
  }
  const noteLength = getNoteLength(values.note);
  if (noteLength > MAX_NOTE_LENGTH) {
    throw new EntryValidationError(
      'noteTooLong',
      `note must have at most ${MAX_NOTE_LENGTH} code points, received ${noteLength}`,
    );
  }
  if (values.createdAt !== null && values.createdAt > now) {
    throw new EntryValidationError(
      'futureTime',
      `createdAt must not be after ${now}, received ${values.createdAt}`,
    );
  }
}

/** Classifies the rejection of a save or an edit. */
export function getSaveErrorCode(error: unknown): SaveErrorCode {
  return error instanceof EntryValidationError ? error.code : 'writeFailed';
}
