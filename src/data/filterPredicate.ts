import type { EntryFilter } from '../domain/entryFilter';
import { parseSearchTerms } from '../domain/noteSearch';
import type { SqlValue } from '../gateways/database';

interface SqlPredicate {
  sql: string;
  parameters: SqlValue[];
}

/** Holds if `comparison`, which has one placeholder, holds for any of `values`. */
function buildAnyPredicate(comparison: string, values: readonly SqlValue[]): SqlPredicate {
  return { sql: `(${values.map(() => comparison).join(' OR ')})`, parameters: [...values] };
}

/** Returns the expression that selects the rows of `entries` that match `filter`. */
export function buildFilterPredicate(filter: EntryFilter): SqlPredicate {
  const quotedTags = filter.tags.map((tag) => JSON.stringify(tag));
  const predicates = [
    buildAnyPredicate('mood = ?', filter.moods),
    buildAnyPredicate('condition = ?', filter.conditions),
    buildAnyPredicate('instr(tags, ?) > 0', quotedTags),
    // Unlike LIKE, instr has no wildcard characters.
    ...parseSearchTerms(filter.searchText).map((term) => ({
      sql: 'instr(normalizedNote, ?) > 0',
      parameters: [term],
    })),
  ].filter(({ parameters }) => parameters.length > 0);
  return {
    sql: predicates.map(({ sql }) => sql).join(' AND ') || 'true',
    parameters: predicates.flatMap(({ parameters }) => parameters),
  };
}
