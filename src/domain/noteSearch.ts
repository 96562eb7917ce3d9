import { getFirstLine, normalizeSearchText, sanitizeNote } from './note';

/** A word with its trailing separator. Text without spaces is divided at its CJK punctuation. */
const WORD_PATTERN = /[^ 、。，]*[ 、。，]|[^ 、。，]+/g;

/** The most characters that precede the match in an excerpt, so that the match fits on one line. */
const MAX_CONTEXT_LENGTH = 18;

/** Returns the distinct normalized words of `searchText`. A matching note contains all of them. */
export function parseSearchTerms(searchText: string): string[] {
  return [...new Set(normalizeSearchText(sanitizeNote(searchText)).match(/\S+/g))];
}

/** The result joins back into `text`. */
export function splitIntoWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function containsSearchTerm(word: string, searchTerms: readonly string[]): boolean {
  const normalizedWord = normalizeSearchText(word);
  return searchTerms.some((term) => normalizedWord.includes(term));
}

/** Returns the first line of `note`, or during a search the text from just before its first match. */
export function getNoteExcerpt(note: string, searchTerms: readonly string[]): string {
  if (searchTerms.length === 0) {
    return getFirstLine(note);
  }
  const words = splitIntoWords(note.replace(/\s+/g, ' '));
  const matchIndex = words.findIndex((word) => containsSearchTerm(word, searchTerms));
  if (matchIndex === -1) {
    return getFirstLine(note);
  }
  const startIndex = words.findIndex(
    (_, index) => words.slice(index, matchIndex).join('').length <= MAX_CONTEXT_LENGTH,
  );
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join('')}`;
}
