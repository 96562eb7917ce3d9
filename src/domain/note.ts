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

/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and emoji variation selectors. */
const IGNORED_MARKS = /[\u0300-\u036f\u05b0-\u05bc\u05c1\u05c2\u064b-\u0655\ufe0e-\ufe0f]/g;

/** Lowercase letters that Unicode does not decompose, and the Smart Punctuation of iOS keyboards. */
// prettier-ignore
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  'ß': 'ss', 'æ': 'ae', 'œ': 'oe', 'þ': 'th', 'ø': 'o', 'ł': 'l', 'đ': 'd', 'ð': 'd', 'ħ': 'h',
  'ı': 'i', 'ς': 'σ',
  '‘': "'", '’': "'", '‚': "'", 'ʼ': "'", '“': '"', '”': '"', '„': '"', '«': '"', '»': '"',
  '–': '-', '—': '-',
};

/**
 * Removes the differences that a search ignores: case, accents, width and typographic punctuation.
 * The final NFC step recomposes kana and Hangul, whose marks distinguish letters. The result is
 * stored as `normalizedNote`, so a change to these rules needs a migration.
 */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text.normalize('NFKD').toLowerCase().replace(IGNORED_MARKS, '');
  return Array.from(unaccentedText, (character) => CHARACTER_REPLACEMENTS[character] ?? character)
    .join('')
    .normalize('NFC');
}
