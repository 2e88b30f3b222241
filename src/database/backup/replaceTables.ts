import type { SqlExecutor } from '../../device/SqlDatabase';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupTables, ProgressListener } from '../../models/Backup';
import { clearSearchIndex } from '../search/searchIndex';
import { listTableNames } from './tablePolicies';
import { quoteIdentifiers } from './tableSchemas';

// Far below SQLite's limit of 32,766, so that each statement is a short task.
const PARAMETERS_PER_STATEMENT = 2000;

// SQLite's messages for a row that the schema refuses.
const INVALID_ROW_MESSAGE = /constraint failed|cannot store \w+ value/;

async function insertTables(
  transaction: SqlExecutor,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  const totalRowCount = Object.values(tables).reduce((count, table) => count + table.rows.length, 0);
  let insertedRowCount = 0;
  for (const tableName of listTableNames('copy')) {
    const table = tables[tableName];
    if (!table) continue;
    const rowPlaceholder = `(${table.columns.map(() => '?').join(', ')})`;
    const batchRowCount = Math.floor(PARAMETERS_PER_STATEMENT / table.columns.length);
    for (let rowIndex = 0; rowIndex < table.rows.length; rowIndex += batchRowCount) {
      const batch = table.rows.slice(rowIndex, rowIndex + batchRowCount);
      await transaction.run(
        `INSERT INTO "${tableName}" (${quoteIdentifiers(table.columns)})
         VALUES ${batch.map(() => rowPlaceholder).join(', ')}`,
        batch.flat(),
      );
      insertedRowCount += batch.length;
      onProgress(insertedRowCount / totalRowCount);
    }
  }
}

/** `tables` must have passed `assertMatchesSchema`. */
export async function replaceTables(
  transaction: SqlExecutor,
  tables: BackupTables,
  onProgress: ProgressListener,
): Promise<void> {
  // Its triggers build the index again as the rows are inserted.
  await clearSearchIndex(transaction);
  for (const tableName of [...listTableNames('copy'), ...listTableNames('discard')].reverse()) {
    await transaction.execute(`DELETE FROM "${tableName}"`);
  }
  try {
    await insertTables(transaction, tables, onProgress);
  } catch (cause) {
    if (!INVALID_ROW_MESSAGE.test(String(cause))) throw cause;
    throw new BackupError('damaged', 'Backup has a row that violates a constraint', { cause });
  }
}
