export const MAX_NOTE_LENGTH = 500;

/** Trims `text` and removes NUL characters, at which SQLite would truncate it. */
export function sanitizeNote(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Counts the code points that would be stored. */
export function getNoteLength(text: string): number {
  return Array.from(sanitizeNote(text)).length;
}

export function getFirstLine(note: string): string {
  return note.split(/[\r\n]/, 1)[0] ?? '';
}

/**
 * Removes case and accents for searching. The final NFC step recomposes kana and Hangul, whose
 * marks distinguish letters.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}
