import type { DatabaseGateway, SqlConnection, SqlValue } from '../../src/gateways/database';

const WRITE_STATEMENT_PATTERN = /^\s*(INSERT|REPLACE|UPDATE|DELETE)/;

/** Wraps a real SQLite gateway in order to observe its statements or make them fail. */
export class InterceptingDatabaseGateway implements DatabaseGateway {
  shouldFailOpen = false;
  shouldFailWrites = false;
  /** The delay between `onStatement` and the statement. */
  latencyMs = 0;
  /** Runs before each statement. If it throws, the statement fails without running. */
  onStatement: (sql: string, parameters: SqlValue[]) => void = () => undefined;
  private readonly gateway: DatabaseGateway;

  constructor(gateway: DatabaseGateway) {
    this.gateway = gateway;
  }

  async openConnection(): Promise<SqlConnection> {
    if (this.shouldFailOpen) {
      throw new Error('unable to open database file');
    }
    const connection = await this.gateway.openConnection();
    return {
      ...connection,
      executeScript: (script) =>
        this.interceptStatement(script, [], () => connection.executeScript(script)),
      runStatement: (sql, parameters = []) =>
        this.interceptStatement(sql, parameters, () => connection.runStatement(sql, parameters)),
      selectRows: (sql, parameters = []) =>
        this.interceptStatement(sql, parameters, () => connection.selectRows(sql, parameters)),
    };
  }

  private async interceptStatement<Result>(
    sql: string,
    parameters: SqlValue[],
    runStatement: () => Promise<Result>,
  ): Promise<Result> {
    this.onStatement(sql, parameters);
    if (this.shouldFailWrites && WRITE_STATEMENT_PATTERN.test(sql)) {
      throw new Error('database or disk is full');
    }
    if (this.latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, this.latencyMs));
    }
    return runStatement();
  }
}
