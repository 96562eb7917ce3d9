export const MAX_NOTE_LENGTH = 500;

const LONE_SURROGATES = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/g;

/** Trims `text` and makes it storable: SQLite truncates at NUL, and UTF-8 has no lone surrogates. */
export function sanitizeNote(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, '\uFFFD').trim();
}

/** Counts the code points that would be stored. */
export function getNoteLength(text: string): number {
  return Array.from(sanitizeNote(text)).length;
}

export function getFirstLine(note: string): string {
  return note.split(/[\r\n]/, 1)[0] ?? '';
}
