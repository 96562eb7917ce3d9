import { openDatabaseAsync } from 'expo-sqlite';

import { createSqliteGateway } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function openConnection(database = {}) {
  openDatabaseAsync.mockResolvedValue(database);
  return createSqliteGateway('log.db').openConnection();
}

test('opens a connection that no other caller shares', async () => {
  await openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('log.db', { useNewConnection: true });
});

test('binds the parameters of a query', async () => {
  const getAllAsync = jest.fn();
  const connection = await openConnection({ getAllAsync });

  await connection.selectRows('SELECT ?', ["it's"]);

  expect(getAllAsync).toHaveBeenCalledWith('SELECT ?', ["it's"]);
});

test('returns the number of rows that a statement changed', async () => {
  const connection = await openConnection({
    runAsync: async () => ({ changes: 3, lastInsertRowId: 9 }),
  });

  expect(await connection.runStatement('DELETE FROM draft')).toBe(3);
});
