import type { SqlDatabase } from '../../device/SqlDatabase';
import type { BackupContent, BackupTables, ExternalState, ProgressListener } from '../../models/Backup';
import type { Timestamp } from '../../models/dates';
import { readTables } from './readTables';
import { replaceTables } from './replaceTables';
import { assertMatchesSchema } from './tableSchemas';

/** Reads private prayers whatever the lock state: the caller authenticates. */
export interface BackupRepository {
  hasPrivatePrayers(): Promise<boolean>;
  /** Whether anything was written after `startTime` and no later than `endTime`. */
  hasChangesBetween(startTime: Timestamp | null, endTime: Timestamp): Promise<boolean>;
  readSnapshot(onProgress: ProgressListener): Promise<BackupTables>;
  validateContent(content: BackupContent): Promise<void>;
  /** Replaces every table and records `externalState` as pending, in one transaction. */
  replaceJournal(
    tables: BackupTables,
    externalState: ExternalState,
    onProgress: ProgressListener,
  ): Promise<void>;
  getPendingExternalState(): Promise<ExternalState | null>;
  clearPendingExternalState(): Promise<void>;
}

const CHANGE_TIME_COLUMNS = [
  ['notes', 'created_at'],
  ['notes', 'updated_at'],
  ['prayers', 'created_at'],
  ['prayers', 'last_interacted_at'],
  ['highlights', 'created_at'],
  ['study_sessions', 'reflected_at'],
  ['plan_days', 'read_at'],
];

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

    async hasChangesBetween(startTime, endTime) {
      const queries = CHANGE_TIME_COLUMNS.map(
        ([table, column]) => `SELECT 1 FROM ${table} WHERE ${column} > :startTime AND ${column} <= :endTime`,
      );
      const sql = `${queries.join(' UNION ALL ')} LIMIT 1`;
      return (await database.getFirst(sql, { startTime: startTime ?? '', endTime })) !== null;
    },

    readSnapshot: (onProgress) =>
      database.runTransaction((transaction) => readTables(transaction, onProgress)),

    validateContent: (content) => assertMatchesSchema(database, content),

    replaceJournal: (tables, { settings, groupUserId }, onProgress) =>
      database.runTransaction(async (transaction) => {
        await replaceTables(transaction, tables, onProgress);
        await transaction.execute(`
          UPDATE study_sessions SET state = 'abandoned'
          WHERE state IN ('running', 'reflecting', 'praying')
        `);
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
