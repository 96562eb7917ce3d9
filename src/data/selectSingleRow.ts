import type { SqlExecutor, SqlValue } from '../gateways/database';

/** Runs a query that always returns one row, such as an aggregate without GROUP BY. */
export async function selectSingleRow<Row>(
  connection: SqlExecutor,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await connection.selectRows<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`sql must return one row, received none from ${sql}`);
  }
  return row;
}
