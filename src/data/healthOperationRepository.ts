import { HEALTH_KINDS, type HealthKind, type HealthOperation } from '../domain/health';
import type { SqlExecutor } from '../gateways/database';

export interface PendingHealthOperation extends HealthOperation {
  /** Never reused, so it tells an operation from a later one for the same entry and kind. */
  sequence: number;
}

interface OperationRow extends Omit<PendingHealthOperation, 'shouldWrite'> {
  shouldWrite: 0 | 1;
}

const SELECT_SQL = 'SELECT sequence, entryId, kind, shouldWrite FROM pendingHealthOperations';
const REPLACE_SQL = 'REPLACE INTO pendingHealthOperations (entryId, kind, shouldWrite)';

function parseOperationRow(row: OperationRow): PendingHealthOperation {
  return { ...row, shouldWrite: row.shouldWrite === 1 };
}

/** Each of `operations` replaces a pending one for the same entry and kind. */
export async function enqueueHealthOperations(
  connection: SqlExecutor,
  operations: readonly HealthOperation[],
): Promise<void> {
  await connection.runStatement(
    `${REPLACE_SQL}
     SELECT value ->> 'entryId', value ->> 'kind', value ->> 'shouldWrite' FROM json_each(?)`,
    [JSON.stringify(operations)],
  );
}

/** Enqueues a removal for each Health value of each entry, without loading the entries. */
export async function enqueueRemovalOfAllSamples(connection: SqlExecutor): Promise<void> {
  await connection.runStatement(
    `${REPLACE_SQL}
     SELECT entries.id, kinds.value, 0 FROM entries, json_each(?) AS kinds
     WHERE CASE kinds.value
       WHEN 'mood' THEN entries.mood IS NOT NULL
       ELSE kinds.value IN (SELECT value FROM json_each(entries.tags))
     END`,
    [JSON.stringify(HEALTH_KINDS)],
  );
}

/** Returns the oldest operation first. */
export async function listHealthOperationsOfKinds(
  connection: SqlExecutor,
  kinds: readonly HealthKind[],
): Promise<PendingHealthOperation[]> {
  const rows = await connection.selectRows<OperationRow>(
    `${SELECT_SQL} WHERE kind IN (SELECT value FROM json_each(?)) ORDER BY sequence`,
    [JSON.stringify(kinds)],
  );
  return rows.map(parseOperationRow);
}

export async function listHealthOperationsOfEntry(
  connection: SqlExecutor,
  entryId: string,
): Promise<PendingHealthOperation[]> {
  const rows = await connection.selectRows<OperationRow>(`${SELECT_SQL} WHERE entryId = ?`, [
    entryId,
  ]);
  return rows.map(parseOperationRow);
}

export async function isHealthOperationPending(
  connection: SqlExecutor,
  { sequence }: PendingHealthOperation,
): Promise<boolean> {
  const rows = await connection.selectRows(`${SELECT_SQL} WHERE sequence = ?`, [sequence]);
  return rows.length > 0;
}

/** An operation that has replaced one of `operations` stays. */
export async function deleteHealthOperations(
  connection: SqlExecutor,
  operations: readonly PendingHealthOperation[],
): Promise<void> {
  await connection.runStatement(
    'DELETE FROM pendingHealthOperations WHERE sequence IN (SELECT value FROM json_each(?))',
    [JSON.stringify(operations.map((operation) => operation.sequence))],
  );
}
