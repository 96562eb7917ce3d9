import { formatCount, formatInteger } from './countFormat';
import type { Rating, SymptomTag } from './entry';
import { parseSearchTerms } from './noteSearch';

/** An entry matches if its note has every search term and it has a value of each non-empty list. */
export interface EntryFilter {
  /** The text as typed. */
  searchText: string;
  moods: readonly Rating[];
  conditions: readonly Rating[];
  tags: readonly SymptomTag[];
}

export interface MatchCounts {
  matchCount: number;
  /** The number of entries in the whole log. */
  totalCount: number;
}

export const EMPTY_FILTER: EntryFilter = { searchText: '', moods: [], conditions: [], tags: [] };

export function countSelectedValues({ moods, conditions, tags }: EntryFilter): number {
  return moods.length + conditions.length + tags.length;
}

export function isFilterActive(filter: EntryFilter): boolean {
  return countSelectedValues(filter) > 0 || parseSearchTerms(filter.searchText).length > 0;
}

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function toggleFilterMood(filter: EntryFilter, mood: Rating): EntryFilter {
  return { ...filter, moods: toggleValue(filter.moods, mood) };
}

export function toggleFilterCondition(filter: EntryFilter, condition: Rating): EntryFilter {
  return { ...filter, conditions: toggleValue(filter.conditions, condition) };
}

export function toggleFilterTag(filter: EntryFilter, tag: SymptomTag): EntryFilter {
  return { ...filter, tags: toggleValue(filter.tags, tag) };
}

/** "23 of 1,250 entries". */
export function formatMatchCounts({ matchCount, totalCount }: MatchCounts): string {
  return `${formatInteger(matchCount)} of ${formatCount(totalCount, 'entry', 'entries')}`;
}
