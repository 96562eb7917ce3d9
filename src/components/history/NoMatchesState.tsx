import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { SYMPTOM_NAMES, SYMPTOM_TAGS } from '../../domain/entry';
import { countSelectedValues, EMPTY_FILTER, type EntryFilter } from '../../domain/entryFilter';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { ScreenScrollView } from '../common/ScreenScrollView';

interface Suggestion {
  description: string;
  actionLabel: string;
  nextFilter: EntryFilter;
}

function getSuggestion(filter: EntryFilter): Suggestion {
  const showAll = { actionLabel: 'Show all entries', nextFilter: EMPTY_FILTER };
  if (countSelectedValues(filter) > 0) {
    return { ...showAll, description: 'Try removing a filter.' };
  }
  const searchText = filter.searchText.trim().toLowerCase();
  const searchedTag = SYMPTOM_TAGS.find((tag) =>
    SYMPTOM_NAMES[tag].toLowerCase().includes(searchText),
  );
  if (searchedTag === undefined) {
    return { ...showAll, description: 'Check the spelling or try another word.' };
  }
  return {
    description: 'Search looks only in your notes.',
    actionLabel: `Filter by ${SYMPTOM_NAMES[searchedTag]}`,
    nextFilter: { ...EMPTY_FILTER, tags: [searchedTag] },
  };
}

interface NoMatchesStateProps {
  filter: EntryFilter;
  onChangeFilter: (filter: EntryFilter) => void;
}

/** Aligned to the top, unlike `EmptyState`, because it usually appears while the keyboard is open. */
export function NoMatchesState({ filter, onChangeFilter }: NoMatchesStateProps): ReactElement {
  const { description, actionLabel, nextFilter } = getSuggestion(filter);
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <IllustratedMessage
        illustration={<IconDisc icon="search-outline" />}
        title="No matching entries"
        description={description}
      />
      <Button
        label={actionLabel}
        onPress={() => onChangeFilter(nextFilter)}
        style={styles.button}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xxl },
  button: { alignSelf: 'center', paddingHorizontal: SPACE.xxl },
});
