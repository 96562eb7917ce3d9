export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns the number of changed rows. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface DatabaseGateway {
  openConnection(): Promise<SqlConnection>;
}
