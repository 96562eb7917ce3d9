import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type { DatabaseGateway, SqlConnection, SqlValue } from '../../src/gateways/database';

/** Real SQLite for Node. Its data outlives a connection, as a file outlives a process. */
export class SqlJsGateway implements DatabaseGateway {
  private readonly database: SqlJsDatabase;
  private openConnectionId = 0;

  private constructor(database: SqlJsDatabase) {
    this.database = database;
  }

  static async create(fileBytes?: Uint8Array): Promise<SqlJsGateway> {
    const { Database } = await initSqlJs();
    return new SqlJsGateway(new Database(fileBytes));
  }

  /** Ends any earlier connection as a process termination would, discarding its open transaction. */
  openConnection(): Promise<SqlConnection> {
    if (this.isInTransaction()) {
      this.database.run('ROLLBACK');
    }
    this.openConnectionId += 1;
    const connectionId = this.openConnectionId;

    const runIfOpen = <Result>(operation: () => Result): Promise<Result> =>
      new Promise((resolve) => {
        if (connectionId !== this.openConnectionId) {
          throw new Error(`Connection ${connectionId} is closed`);
        }
        resolve(operation());
      });

    return Promise.resolve({
      executeScript: (script) => runIfOpen(() => void this.database.run(script)),
      runStatement: (sql, parameters = []) =>
        runIfOpen(() => this.database.run(sql, parameters).getRowsModified()),
      selectRows: (sql, parameters) => runIfOpen(() => this.selectRows(sql, parameters)),
      isInTransaction: () => runIfOpen(() => this.isInTransaction()),
      close: () => Promise.resolve(),
    });
  }

  selectRows<Row = Record<string, SqlValue>>(sql: string, parameters: SqlValue[] = []): Row[] {
    const statement = this.database.prepare(sql, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** sql.js reopens the database to export it, which resets the connection's PRAGMAs. */
  exportFileBytes(): Uint8Array {
    return this.database.export();
  }

  /** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails only inside a transaction. */
  private isInTransaction(): boolean {
    try {
      this.database.run('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }
}
