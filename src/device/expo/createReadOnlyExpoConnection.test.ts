import type { SQLiteBindParams, SQLiteDatabase } from 'expo-sqlite';

import { createReadOnlyExpoConnection } from './createReadOnlyExpoConnection';

test('runs a repeated query on one statement, with the parameters of each call', async () => {
  const prepareAsync = jest.fn().mockResolvedValue({
    executeAsync: async (params: SQLiteBindParams) => ({ getAllAsync: async () => [params] }),
  });
  const database: Partial<SQLiteDatabase> = { prepareAsync };
  const connection = createReadOnlyExpoConnection(database as SQLiteDatabase);

  expect(await connection.getAll('SELECT :term', { term: 'a' })).toEqual([{ ':term': 'a' }]);
  expect(await connection.getAll('SELECT :term', { term: 'b' })).toEqual([{ ':term': 'b' }]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});
