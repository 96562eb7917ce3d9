import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveFilterChips } from './ActiveFilterChips';
import { FilterButton } from './FilterButton';
import { FilterSheet } from './FilterSheet';
import { MatchSummary } from './MatchSummary';
import { SearchField } from './SearchField';
import { SPACE } from '../../constants/layout';
import {
  countSelectedValues,
  EMPTY_FILTER,
  type EntryFilter,
  type MatchCounts,
} from '../../domain/entryFilter';
import { useSheetVisibility } from '../../hooks/useSheetVisibility';

interface FilterBarProps {
  filter: EntryFilter;
  counts: MatchCounts | null;
  onChange: (filter: EntryFilter) => void;
}

/** The search and filter controls above both views of History. */
export function FilterBar({ filter, counts, onChange }: FilterBarProps): ReactElement {
  const { isSheetVisible, openSheet, closeSheet } = useSheetVisibility();
  const selectedCount = countSelectedValues(filter);

  return (
    <View style={styles.bar}>
      <View style={styles.controls}>
        <View style={styles.search}>
          <SearchField
            value={filter.searchText}
            onChange={(searchText) => onChange({ ...filter, searchText })}
          />
        </View>
        <FilterButton selectedCount={selectedCount} onPress={openSheet} />
      </View>
      {selectedCount > 0 && <ActiveFilterChips filter={filter} onChange={onChange} />}
      {counts && <MatchSummary counts={counts} onClear={() => onChange(EMPTY_FILTER)} />}
      <FilterSheet
        isVisible={isSheetVisible}
        filter={filter}
        counts={counts}
        onChange={onChange}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACE.sm },
  controls: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  search: { flex: 1 },
});
