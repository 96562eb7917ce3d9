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
