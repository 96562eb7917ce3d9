import type { ReactElement } from 'react';

import { containsSearchTerm, splitIntoWords } from '../../domain/noteSearch';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';

const LARGE_TEXT_LINE_COUNT = 3;

interface NoteExcerptProps {
  excerpt: string;
  searchTerms: readonly string[];
}

/** One line of a note, with the words that contain a search term highlighted. */
export function NoteExcerpt({ excerpt, searchTerms }: NoteExcerptProps): ReactElement {
  const lineCount = useIsLargeText() ? LARGE_TEXT_LINE_COUNT : 1;
  if (searchTerms.length === 0) {
    return <AppText numberOfLines={lineCount}>{excerpt}</AppText>;
  }
  return (
    <AppText numberOfLines={lineCount}>
      {splitIntoWords(excerpt).map((word, index) =>
        containsSearchTerm(word, searchTerms) ? (
          <AppText key={index} weight="semibold" color="accentText">
            {word}
          </AppText>
        ) : (
          word
        ),
      )}
    </AppText>
  );
}
