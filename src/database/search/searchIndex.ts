import type { SqlExecutor } from '../../device/SqlDatabase';

const INDEX_TABLES = ['search_stems', 'search_words'];

async function runIndexCommand(transaction: SqlExecutor, command: string, value = 'NULL'): Promise<void> {
  for (const table of INDEX_TABLES) {
    await transaction.execute(`INSERT INTO ${table} (${table}, rank) VALUES ('${command}', ${value})`);
  }
}

/** Empties the index. Call it before deleting rows in bulk: the triggers' secure deletion is slow per row. */
export async function clearSearchIndex(transaction: SqlExecutor): Promise<void> {
  await runIndexCommand(transaction, 'secure-delete', '0');
  await transaction.execute('DELETE FROM search_documents');
  await runIndexCommand(transaction, 'delete-all');
  await runIndexCommand(transaction, 'secure-delete', '1');
}
