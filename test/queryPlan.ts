import type { SqlJsGateway } from './fakes/SqlJsGateway';

/** Returns the description of each step in the query plans of `statements`. */
export function listQueryPlanSteps(sqlite: SqlJsGateway, statements) {
  return statements
    .flatMap(({ sql, parameters }) => sqlite.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map((step) => step.detail);
}
