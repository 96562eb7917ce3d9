import { getFirstLine, sanitizeNote } from './note';

/** A word with its trailing separator. Text without spaces is divided at its CJK punctuation. */
const WORD_PATTERN = /[^ 、。，]*[ 、。，]|[^ 、。，]+/g;

/** The most characters that precede the match in an excerpt, so that the match fits on one line. */
const MAX_CONTEXT_LENGTH = 18;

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

/** Returns the distinct normalized words of `searchText`. A matching note contains all of them. */
export function parseSearchTerms(searchText: string): string[] {
  return [...new Set(normalizeSearchText(sanitizeNote(searchText)).match(/\S+/g))];
}

/** The result joins back into `text`. */
export function splitIntoWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function containsSearchTerm(text: string, searchTerms: readonly string[]): boolean {
  return searchTerms.some((term) => normalizeSearchText(text).includes(term));
}

/** Returns the first line of `note` that has a match, from just before it, or else the first line. */
export function getNoteExcerpt(note: string, searchTerms: readonly string[]): string {
  const firstLine = getFirstLine(note);
  const line = note.split(/[\r\n]/).find((other) => containsSearchTerm(other, searchTerms));
  if (line === undefined) {
    return firstLine;
  }
  const words = splitIntoWords(line);
  // A term that spans CJK punctuation matches no single word.
  const matchIndex = Math.max(
    0,
    words.findIndex((word) => containsSearchTerm(word, searchTerms)),
  );
  const startIndex = words.findIndex(
    (_, index) => words.slice(index, matchIndex).join('').length <= MAX_CONTEXT_LENGTH,
  );
  const excerpt = words.slice(startIndex).join('');
  return excerpt === firstLine ? excerpt : `…${excerpt}`;
}
