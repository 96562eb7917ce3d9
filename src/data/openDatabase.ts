import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { selectSingleRow } from './selectSingleRow';
import type { DatabaseGateway } from '../gateways/database';

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {}

export async function migrateDatabase(database: Database): Promise<void> {
  const { user_version: storedVersion } = await selectSingleRow<{ user_version: number }>(
    database,
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await database.runTransaction(async (connection) => {
        await connection.executeScript(script);
        await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
      });
    }
  }
}

/** Opens and migrates the database. On failure it closes the connection and keeps the file. */
export async function openDatabase(gateway: DatabaseGateway): Promise<Database> {
  const database = createDatabase(await gateway.openConnection());
  try {
    // The journal mode stays at its default: a WAL file would retain deleted text.
    await database.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
