import type { SqlExecutor } from '../../device/SqlDatabase';

const INDEX_TABLES = ['search_stems', 'search_words'];
const DOCUMENT_KINDS = ['note', 'prayer', 'reflection', 'series'];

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

/** Derives the whole index from the journal's rows again. */
export async function rebuildSearchIndex(transaction: SqlExecutor): Promise<void> {
  await clearSearchIndex(transaction);
  for (const kind of DOCUMENT_KINDS) {
    await transaction.execute(`
      INSERT INTO search_documents (kind, source_id, date, answered_date, speaker_key, is_private)
        SELECT '${kind}', source_id, date, answered_date, speaker_key, is_private FROM search_source_${kind};
      INSERT INTO search_texts
        SELECT id, title, themes, details, lesson, answer, body
        FROM search_documents JOIN search_source_${kind} USING (source_id)
        WHERE kind = '${kind}'
        ORDER BY id;
    `);
  }
}
