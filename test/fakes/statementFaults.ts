import type { Fakes } from './createFakes';

/** Makes the statements that match `pattern` fail until the returned function is called. */
export function failStatements({ database }: Fakes, pattern: RegExp): () => void {
  database.onStatement = (sql) => {
    if (pattern.test(sql)) {
      throw new Error('disk I/O error');
    }
  };
  return () => {
    database.onStatement = () => undefined;
  };
}

/**
 * Keeps the queries that match `pattern` pending until the returned function is called. It applies
 * to connections that open later.
 */
export function suspendQueries({ database }: Fakes, pattern: RegExp): () => void {
  let resumeQueries = (): void => undefined;
  const resumption = new Promise<void>((resolve) => {
    resumeQueries = resolve;
  });
  const openConnection = database.openConnection.bind(database);
  database.openConnection = async () => {
    const connection = await openConnection();
    return {
      ...connection,
      async selectRows(sql, parameters) {
        if (pattern.test(sql)) {
          await resumption;
        }
        return connection.selectRows(sql, parameters);
      },
    };
  };
  return resumeQueries;
}
