import type { SqlExecutor } from '../../device/SqlDatabase';
import type { BackupTable, BackupTables, BackupValue, ProgressListener } from '../../models/Backup';
import { listTableNames } from './tablePolicies';
import { quoteIdentifiers, readTableSchema } from './tableSchemas';

const PAGE_ROW_COUNT = 500;

async function readTable(
  executor: SqlExecutor,
  tableName: string,
  onPage: (rowCount: number) => void,
): Promise<BackupTable> {
  const { columns, keyColumns } = await readTableSchema(executor, tableName);
  const keyList = quoteIdentifiers(keyColumns);
  const keyAliases = keyColumns.map((column, index) => `"${column}" AS key_${index}`).join(', ');
  const rows: BackupValue[][] = [];
  let cursor: BackupValue[] = [];
  for (;;) {
    const page = await executor.getAll<Record<string, BackupValue>>(
      `SELECT ${keyAliases}, ${quoteIdentifiers(columns)}
       FROM "${tableName}"
       ${cursor.length > 0 ? `WHERE (${keyList}) > (${cursor.map(() => '?').join(', ')})` : ''}
       ORDER BY ${keyList}
       LIMIT ${PAGE_ROW_COUNT}`,
      cursor,
    );
    for (const row of page) rows.push(columns.map((column) => row[column] ?? null));
    onPage(page.length);
    const lastRow = page[PAGE_ROW_COUNT - 1];
    if (!lastRow) return { columns, rows };
    cursor = keyColumns.map((_column, index) => lastRow[`key_${index}`] ?? null);
  }
}

/** Reads every table whose policy is `copy`, in storage order, so that a restore keeps the order of rowids. */
export async function readTables(executor: SqlExecutor, onProgress: ProgressListener): Promise<BackupTables> {
  const tableNames = listTableNames('copy');
  const total = await executor.getFirst<{ row_count: number }>(
    `SELECT ${tableNames.map((name) => `(SELECT count(*) FROM "${name}")`).join(' + ')} AS row_count`,
  );
  const tables: BackupTables = {};
  let readRowCount = 0;
  for (const tableName of tableNames) {
    tables[tableName] = await readTable(executor, tableName, (rowCount) => {
      readRowCount += rowCount;
      onProgress(readRowCount / (total?.row_count || 1));
    });
  }
  return tables;
}
