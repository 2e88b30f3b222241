import { createTestDatabase, openTestConnection } from '../../test/createTestDatabase';
import { createSqlDatabase } from './createSqlDatabase';

async function createItemDatabase() {
  const database = createTestDatabase();
  await database.execute('CREATE TABLE items (name TEXT)');
  return database;
}

test('binds named parameters', async () => {
  const database = await createItemDatabase();
  await database.run('INSERT INTO items VALUES (:name)', { name: "O'Neil" });
  expect(await database.getFirst('SELECT name FROM items')).toEqual({ name: "O'Neil" });
});

test('rolls back only the failed one of two overlapping transactions', async () => {
  const database = await createItemDatabase();
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.run("INSERT INTO items VALUES ('failed')");
      throw new Error('injected failure');
    }),
    database.runTransaction((transaction) => transaction.run("INSERT INTO items VALUES ('committed')")),
  ]);
  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

test('reports a full disk after SQLite has rolled back by itself', async () => {
  const database = await createItemDatabase();
  await database.execute('PRAGMA max_page_count = 4');
  const write = database.runTransaction((transaction) =>
    transaction.run('INSERT INTO items VALUES (?)', ['x'.repeat(100_000)]),
  );
  await expect(write).rejects.toThrow('database or disk is full');
});

test('opens the connection again after a failed open', async () => {
  const openConnection = jest
    .fn(() => openTestConnection())
    .mockRejectedValueOnce(new Error('disk I/O error'));
  const database = createSqlDatabase(openConnection);
  await expect(database.getFirst('SELECT 1 AS value')).rejects.toThrow('disk I/O error');
  expect(await database.getFirst('SELECT 1 AS value')).toEqual({ value: 1 });
});
