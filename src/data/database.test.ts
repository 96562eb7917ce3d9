import { createDatabase } from './database';
import { SqlJsGateway } from '../../test/fakes/SqlJsGateway';

async function createTestDatabase() {
  const sqlite = await SqlJsGateway.create();
  const database = createDatabase(await sqlite.openConnection());
  await database.executeScript('CREATE TABLE items (name TEXT UNIQUE)');
  return database;
}

function insertItem(connection, name) {
  return connection.runStatement('INSERT INTO items VALUES (?)', [name]);
}

function runFailingTransaction(database) {
  return database.runTransaction(async (connection) => {
    await insertItem(connection, 'inside');
    throw new Error('injected failure');
  });
}

test('commits a transaction whose callback resolves', async () => {
  const database = await createTestDatabase();

  await database.runTransaction((connection) => insertItem(connection, 'inside'));

  expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'inside' }]);
});

test('rolls back a transaction whose callback rejects', async () => {
  const database = await createTestDatabase();

  await expect(runFailingTransaction(database)).rejects.toThrow('injected failure');

  expect(await database.selectRows('SELECT name FROM items')).toEqual([]);
});

test('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([runFailingTransaction(database), insertItem(database, 'outside')]);

  expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
});

test('reports the original error when SQLite has already rolled back', async () => {
  const database = await createTestDatabase();

  const transaction = database.runTransaction((connection) =>
    connection.runStatement("INSERT OR ROLLBACK INTO items VALUES ('same'), ('same')"),
  );

  await expect(transaction).rejects.toThrow('UNIQUE constraint failed');
});
