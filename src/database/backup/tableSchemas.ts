import type { SqlExecutor } from '../../device/SqlDatabase';
import { BackupError } from '../../domain/backup/BackupError';
import type { BackupContent } from '../../models/Backup';
import { journalMigrations } from '../migrations/journalMigrations';
import { assertColumnFormats } from './columnFormats';
import { listTableNames } from './tablePolicies';

export const JOURNAL_SCHEMA_VERSION = journalMigrations.length;

interface TableSchema {
  columns: string[];
  /** The columns that order the table's b-tree. */
  keyColumns: string[];
}

export function quoteIdentifiers(names: readonly string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

export async function readTableSchema(executor: SqlExecutor, tableName: string): Promise<TableSchema> {
  const rows = await executor.getAll<{ name: string; pk: number; is_without_rowid: number }>(
    `SELECT info.name, info.pk, list.wr AS is_without_rowid
     FROM pragma_table_info(:tableName) AS info, pragma_table_list(:tableName) AS list
     ORDER BY info.cid`,
    { tableName },
  );
  const primaryKeyRows = rows.filter((row) => row.pk > 0).sort((left, right) => left.pk - right.pk);
  return {
    columns: rows.map((row) => row.name),
    keyColumns: rows[0]?.is_without_rowid ? primaryKeyRows.map((row) => row.name) : ['rowid'],
  };
}

/** Names from a backup reach SQL only after this check. An older backup may lack tables and columns. */
export async function assertMatchesSchema(
  executor: SqlExecutor,
  { tables, schemaVersion }: Pick<BackupContent, 'tables' | 'schemaVersion'>,
): Promise<void> {
  const tableNames = listTableNames('copy');
  const missingName = tableNames.find((name) => !tables[name]);
  if (missingName && schemaVersion === JOURNAL_SCHEMA_VERSION) {
    throw new BackupError('damaged', `Backup lacks table "${missingName}"`);
  }
  for (const [name, table] of Object.entries(tables)) {
    if (!tableNames.includes(name)) throw new BackupError('damaged', `Backup has unknown table "${name}"`);
    const { columns } = await readTableSchema(executor, name);
    const unknownColumn = table.columns.find((column) => !columns.includes(column));
    if (unknownColumn !== undefined) {
      throw new BackupError('damaged', `Backup has unknown column "${unknownColumn}" in table "${name}"`);
    }
    assertColumnFormats(name, table);
  }
}
