import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor } from '../gateways/database';

/** The app's only connection. Statements and transactions run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /**
   * Commits if `callback` resolves and rolls back if it rejects. `callback` must use the
   * connection that it receives: a call on this database would deadlock.
   */
  runTransaction<Result>(callback: (connection: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();

  async function runTransaction<Result>(
    callback: (connection: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.executeScript('BEGIN');
    try {
      const result = await callback(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      if (await connection.isInTransaction()) {
        await connection.executeScript('ROLLBACK');
      }
      throw error;
    }
  }

  return {
    executeScript: (script) => mutex.runExclusive(() => connection.executeScript(script)),
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.runStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      mutex.runExclusive(() => connection.selectRows(sql, parameters)),
    runTransaction: (callback) => mutex.runExclusive(() => runTransaction(callback)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
