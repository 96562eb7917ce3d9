import type { SaveErrorCode } from '../../domain/entryValidation';

export const SAVE_ERROR_MESSAGES: Record<SaveErrorCode, string> = {
  missingRating: 'Choose a mood or condition to save',
  noteTooLong: 'The note is too long. Shorten it and save again.',
  futureTime: 'That time is in the future. Choose an earlier one.',
  writeFailed: "Couldn't save. Your entry is still here, so you can try again.",
};
