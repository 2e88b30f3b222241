import type { SqlDatabase } from '../../device/SqlDatabase';
import type { BackupContent, BackupTables, ExternalState, ProgressListener } from '../../models/Backup';
import type { Timestamp } from '../../models/dates';
import { abandonActiveSession } from '../study/createStudyRepository';
import { readTables } from './readTables';
import { replaceTables } from './replaceTables';
import { assertMatchesSchema } from './tableSchemas';

export interface JournalReplacement extends ExternalState {
  tables: BackupTables;
  /** The backup's time; null for an erase. */
  createdAt: Timestamp | null;
}

/** Reads private prayers whatever the lock state: the caller authenticates. */
export interface BackupRepository {
  hasPrivatePrayers(): Promise<boolean>;
  readSnapshot(onProgress: ProgressListener): Promise<BackupTables>;
  validateContent(content: BackupContent): Promise<void>;
  /** Replaces every table and records the external state as pending, in one transaction. */
  replaceJournal(replacement: JournalReplacement, onProgress: ProgressListener): Promise<void>;
  getPendingExternalState(): Promise<ExternalState | null>;
  clearPendingExternalState(): Promise<void>;
}

export function createBackupRepository({ database }: { database: SqlDatabase }): BackupRepository {
  return {
    async hasPrivatePrayers() {
      const row = await database.getFirst(`
        SELECT 1 FROM prayers WHERE is_private = 1
        UNION ALL SELECT 1 FROM prayer_drafts WHERE is_private = 1
        LIMIT 1
      `);
      return row !== null;
    },

    readSnapshot: (onProgress) =>
      database.runTransaction((transaction) => readTables(transaction, onProgress)),

    validateContent: (content) => assertMatchesSchema(database, content),

    replaceJournal: ({ tables, settings, groupUserId, createdAt }, onProgress) =>
      database.runTransaction(async (transaction) => {
        await replaceTables(transaction, tables, onProgress);
        await abandonActiveSession(transaction);
        await transaction.run('INSERT INTO backup_status (id, last_backup_at) VALUES (1, ?)', [createdAt]);
        await transaction.run(
          'INSERT INTO pending_external_state (id, settings, group_user_id) VALUES (1, ?, ?)',
          [JSON.stringify(settings), groupUserId],
        );
      }),

    async getPendingExternalState() {
      const row = await database.getFirst<{ settings: string; group_user_id: string | null }>(
        'SELECT settings, group_user_id FROM pending_external_state',
      );
      return row && { settings: JSON.parse(row.settings), groupUserId: row.group_user_id };
    },

    // The checkpoint drops the replaced journal's pages from the write-ahead log.
    clearPendingExternalState: () =>
      database.execute('DELETE FROM pending_external_state; PRAGMA wal_checkpoint(TRUNCATE)'),
  };
}
