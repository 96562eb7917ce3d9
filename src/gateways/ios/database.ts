import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseGateway } from '../database';

export function createSqliteGateway(databaseName: string): DatabaseGateway {
  return {
    async openConnection() {
      const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
      return {
        executeScript: (script) => database.execAsync(script),
        runStatement: async (sql, parameters = []) =>
          (await database.runAsync(sql, parameters)).changes,
        selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        isInTransaction: () => database.isInTransactionAsync(),
        close: () => database.closeAsync(),
      };
    },
  };
}
