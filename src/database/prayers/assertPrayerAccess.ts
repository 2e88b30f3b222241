import type { SqlExecutor } from '../../device/SqlDatabase';
import type { RepositoryContext } from '../RepositoryContext';

class PrayerLockedError extends Error {
  constructor(prayerId: string) {
    super(`Prayer ${prayerId} is private and private prayers are locked`);
    this.name = 'PrayerLockedError';
  }
}

/** Whether the saved prayer is private; with `includeDraft`, also whether its draft is. */
export async function isPrayerPrivate(
  executor: SqlExecutor,
  prayerId: string,
  { includeDraft = false } = {},
): Promise<boolean> {
  const row = await executor.getFirst(
    `SELECT 1 FROM prayers WHERE id = :prayerId AND is_private = 1
     UNION ALL
     SELECT 1 FROM prayer_drafts WHERE prayer_id = :prayerId AND is_private = 1 AND :includeDraft`,
    { prayerId, includeDraft: Number(includeDraft) },
  );
  return row !== null;
}

/** The write-side access check. Call it inside the transaction that changes the prayer. */
export async function assertPrayerAccess(
  context: RepositoryContext,
  transaction: SqlExecutor,
  prayerId: string,
  options?: { includeDraft: boolean },
): Promise<void> {
  if ((await isPrayerPrivate(transaction, prayerId, options)) && !context.isPrivateUnlocked()) {
    throw new PrayerLockedError(prayerId);
  }
}

/** Sets `assignments` on one accessible prayer, in `transaction`. Throws when the prayer does not exist. */
export async function updatePrayerRow(
  context: RepositoryContext,
  transaction: SqlExecutor,
  prayerId: string,
  assignments: string,
  params: Record<string, string> = {},
): Promise<void> {
  await assertPrayerAccess(context, transaction, prayerId);
  const { changeCount } = await transaction.run(`UPDATE prayers SET ${assignments} WHERE id = :prayerId`, {
    ...params,
    prayerId,
  });
  if (changeCount === 0) throw new Error(`Prayer ${prayerId} does not exist`);
}
