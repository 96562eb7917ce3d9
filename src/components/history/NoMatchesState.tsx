import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { countSelectedValues, type EntryFilter } from '../../domain/entryFilter';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { ScreenScrollView } from '../common/ScreenScrollView';

interface NoMatchesStateProps {
  filter: EntryFilter;
  onClearFilter: () => void;
}

/** Aligned to the top, unlike `EmptyState`, because it usually appears while the keyboard is open. */
export function NoMatchesState({ filter, onClearFilter }: NoMatchesStateProps): ReactElement {
  return (
    <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.content}>
      <IllustratedMessage
        illustration={<IconDisc icon="search-outline" />}
        title="No matching entries"
        description={
          countSelectedValues(filter) > 0
            ? 'Try removing a filter.'
            : 'Check the spelling or try another word.'
        }
      />
      <Button label="Show all entries" onPress={onClearFilter} style={styles.button} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xxl },
  button: { alignSelf: 'center', paddingHorizontal: SPACE.xxl },
});
