import { createTestContext } from '../../../test/createTestContext';
import { listTableNames, TABLE_POLICIES } from './tablePolicies';

test('every journal table has a backup policy', async () => {
  const { database } = await createTestContext();
  const tables = await database.getAll<{ name: string }>(`
    SELECT name FROM pragma_table_list
    WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT GLOB 'sqlite_*'
  `);
  expect(Object.keys(TABLE_POLICIES).sort()).toEqual(tables.map(({ name }) => name).sort());
});

test('a copied table follows the tables that it references', async () => {
  const { database } = await createTestContext();
  const tableNames = listTableNames('copy');
  for (const [index, tableName] of tableNames.entries()) {
    const parents = await database.getAll<{ table: string }>('SELECT * FROM pragma_foreign_key_list(?)', [
      tableName,
    ]);
    expect(tableNames.slice(0, index)).toEqual(expect.arrayContaining(parents.map(({ table }) => table)));
  }
});

test('no copied table has a column that JSON cannot hold', async () => {
  const { database } = await createTestContext();
  const columns = await database.getAll(
    `SELECT list.value, info.name FROM json_each(?) AS list, pragma_table_info(list.value) AS info
     WHERE info.type NOT IN ('TEXT', 'INTEGER', 'REAL')`,
    [JSON.stringify(listTableNames('copy'))],
  );
  expect(columns).toEqual([]);
});
