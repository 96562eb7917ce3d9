import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RemovableChip } from './RemovableChip';
import { SPACE } from '../../constants/layout';
import { MOOD_NAMES, SYMPTOM_NAMES } from '../../domain/entry';
import { formatCondition } from '../../domain/entryDescription';
import {
  type EntryFilter,
  toggleFilterCondition,
  toggleFilterMood,
  toggleFilterTag,
} from '../../domain/entryFilter';

interface ActiveFilterChipsProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function ActiveFilterChips({ filter, onChange }: ActiveFilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      // iOS ignores a tap on the status bar while two scroll views respond to it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {filter.moods.map((mood) => (
        <RemovableChip
          key={mood}
          label={`${MOOD_NAMES[mood]} mood`}
          onRemove={() => onChange(toggleFilterMood(filter, mood))}
        />
      ))}
      {filter.conditions.map((condition) => (
        <RemovableChip
          key={condition}
          label={formatCondition(condition)}
          onRemove={() => onChange(toggleFilterCondition(filter, condition))}
        />
      ))}
      {filter.tags.map((tag) => (
        <RemovableChip
          key={tag}
          label={SYMPTOM_NAMES[tag]}
          onRemove={() => onChange(toggleFilterTag(filter, tag))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
