import type { SqlDatabase } from '../src/device/SqlDatabase';

const OPERATIONS = ['INSERT', 'UPDATE', 'DELETE'];

/** Makes every write to `tableName` fail as on a full disk. Returns the function that ends the fault. */
export async function injectWriteFailure(
  database: SqlDatabase,
  tableName: string,
): Promise<() => Promise<void>> {
  for (const operation of OPERATIONS) {
    await database.execute(`
      CREATE TEMP TRIGGER fail_${operation}_${tableName} BEFORE ${operation} ON ${tableName}
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END
    `);
  }
  return async () => {
    for (const operation of OPERATIONS) await database.execute(`DROP TRIGGER fail_${operation}_${tableName}`);
  };
}
