import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Timestamp } from '../../models/dates';
import type { TrashedPrayer } from '../../models/Prayer';
import type { RepositoryContext } from '../RepositoryContext';
import { assertPrayerAccess, updatePrayerRow } from './assertPrayerAccess';
import { readAccessiblePrayers } from './prayerAccess';

const MAX_LISTED_PRAYERS = 500;

export interface PrayerTrashRepository {
  /** Most recently trashed first. */
  listTrashedPrayers(): Promise<TrashedPrayer[]>;
  trashPrayer(prayerId: string): Promise<void>;
  restorePrayer(prayerId: string): Promise<void>;
  /** Permanently deletes a trashed prayer. */
  deletePrayer(prayerId: string): Promise<void>;
  /** Permanently deletes the prayers trashed before `cutoff`, private ones included. */
  purgePrayers(cutoff: Timestamp): Promise<void>;
}

async function deleteTrashedRows(transaction: SqlExecutor, condition: string, value: string): Promise<void> {
  const selection = `FROM prayers WHERE deleted_at IS NOT NULL AND ${condition}`;
  await transaction.run(`DELETE FROM prayer_drafts WHERE prayer_id IN (SELECT id ${selection})`, [value]);
  await transaction.run(`DELETE ${selection}`, [value]);
}

export function createPrayerTrashRepository(context: RepositoryContext): PrayerTrashRepository {
  const { database, clock } = context;

  return {
    listTrashedPrayers: () =>
      readAccessiblePrayers(context, (sources) =>
        database.getAll<TrashedPrayer>(
          `SELECT id, title, deleted_at AS deletedAt
           FROM ${sources.trash}
           ORDER BY deleted_at DESC
           LIMIT ?`,
          [MAX_LISTED_PRAYERS],
        ),
      ),

    trashPrayer: (prayerId) =>
      database.runTransaction((transaction) =>
        updatePrayerRow(context, transaction, prayerId, 'deleted_at = :now', {
          now: clock.getNow().toISOString(),
        }),
      ),

    restorePrayer: (prayerId) =>
      database.runTransaction((transaction) =>
        updatePrayerRow(context, transaction, prayerId, 'deleted_at = NULL'),
      ),

    deletePrayer: (prayerId) =>
      database.runTransaction(async (transaction) => {
        await assertPrayerAccess(context, transaction, prayerId);
        await deleteTrashedRows(transaction, 'id = ?', prayerId);
      }),

    purgePrayers: (cutoff) =>
      database.runTransaction((transaction) => deleteTrashedRows(transaction, 'deleted_at < ?', cutoff)),
  };
}
