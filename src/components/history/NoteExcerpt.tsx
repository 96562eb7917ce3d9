import type { ReactElement } from 'react';

import { containsSearchTerm, splitIntoWords } from '../../domain/noteSearch';
import { AppText } from '../common/AppText';

interface NoteExcerptProps {
  excerpt: string;
  searchTerms: readonly string[];
}

/** One line of a note, with the words that contain a search term highlighted. */
export function NoteExcerpt({ excerpt, searchTerms }: NoteExcerptProps): ReactElement {
  if (searchTerms.length === 0) {
    return <AppText numberOfLines={1}>{excerpt}</AppText>;
  }
  return (
    <AppText numberOfLines={1}>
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
