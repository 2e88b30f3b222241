import { listTableNames } from '../../src/database/backup/tablePolicies';

/** The rows of every table that a backup copies, read without the backup's own code. */
export async function dumpJournal(database: {
  getAll(sql: string): Promise<unknown[]>;
}): Promise<Record<string, unknown[]>> {
  const dump: Record<string, unknown[]> = {};
  for (const tableName of listTableNames('copy')) {
    dump[tableName] = await database.getAll(`SELECT * FROM "${tableName}"`);
  }
  return dump;
}
