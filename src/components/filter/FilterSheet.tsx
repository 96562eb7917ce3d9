import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/layout';
import { formatCount } from '../../domain/countFormat';
import {
  countSelectedValues,
  EMPTY_FILTER,
  type EntryFilter,
  type MatchCounts,
  toggleFilterCondition,
  toggleFilterMood,
  toggleFilterTag,
} from '../../domain/entryFilter';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { ConditionSelector } from '../logging/ConditionSelector';
import { FormField } from '../logging/FormField';
import { MoodSelector } from '../logging/MoodSelector';
import { SymptomSelector } from '../logging/SymptomSelector';

function formatResultLabel(counts: MatchCounts | null): string {
  if (counts === null) {
    return 'Show all entries';
  }
  return counts.matchCount === 0
    ? 'No matches'
    : `Show ${formatCount(counts.matchCount, 'entry', 'entries')}`;
}

interface FilterSheetProps {
  isVisible: boolean;
  filter: EntryFilter;
  counts: MatchCounts | null;
  onChange: (filter: EntryFilter) => void;
  onClose: () => void;
}

/** Each selection applies at once, so every way of closing the sheet keeps it. */
export function FilterSheet({
  isVisible,
  filter,
  counts,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  return (
    <Sheet title="Filters" isVisible={isVisible} onClose={onClose}>
      <Section footnote="Choose as many as you like. An entry needs to match just one choice in each group you use.">
        <Card style={styles.card}>
          <FormField label="Mood">
            <MoodSelector
              role="checkbox"
              selectedRatings={filter.moods}
              onToggle={(mood) => onChange(toggleFilterMood(filter, mood))}
            />
          </FormField>
          <FormField label="Condition">
            <ConditionSelector
              role="checkbox"
              selectedRatings={filter.conditions}
              onToggle={(condition) => onChange(toggleFilterCondition(filter, condition))}
            />
          </FormField>
          <FormField label="Symptoms">
            <SymptomSelector
              selectedTags={filter.tags}
              onToggle={(tag) => onChange(toggleFilterTag(filter, tag))}
            />
          </FormField>
        </Card>
      </Section>
      <ButtonRow>
        <Button
          label="Reset"
          variant="secondary"
          isDisabled={countSelectedValues(filter) === 0}
          onPress={() => onChange({ ...EMPTY_FILTER, searchText: filter.searchText })}
        />
        <Button
          label={formatResultLabel(counts)}
          isDisabled={counts?.matchCount === 0}
          onPress={onClose}
          style={styles.resultButton}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, paddingVertical: SPACE.lg },
  resultButton: { flexGrow: 1, flexShrink: 1 },
});
