import type { SqlExecutor } from '../../device/SqlDatabase';
import { getPrayerTitle } from '../../domain/prayers/getPrayerTitle';
import type { PrayerAnswer, PrayerContent, PrayerDraft, PrayerLookup } from '../../models/Prayer';
import type { RepositoryContext } from '../RepositoryContext';
import { assertPrayerAccess, isPrayerPrivate } from './assertPrayerAccess';
import { readAccessiblePrayers } from './prayerAccess';

const MAX_LISTED_DRAFTS = 20;

export interface PrayerDraftRepository {
  /** Newest first, without the drafts of trashed prayers. */
  listDrafts(): Promise<PrayerDraft[]>;
  findDraft(prayerId: string): Promise<PrayerLookup<PrayerContent>>;
  /**
   * Succeeds while locked, because the last autosave follows the lock on going to the background.
   * A draft that is private then stays private, whatever `content.isPrivate` says.
   * The draft is deleted when `content` is null or has neither title nor body.
   */
  saveDraft(prayerId: string, content: PrayerContent | null): Promise<void>;
  discardDraft(prayerId: string): Promise<void>;
  findAnswerDraft(prayerId: string): Promise<PrayerAnswer | null>;
  /** Succeeds while locked, as `saveDraft` does. Recording the answer deletes it. */
  saveAnswerDraft(prayerId: string, answer: PrayerAnswer): Promise<void>;
}

export async function deleteDraftRow(transaction: SqlExecutor, prayerId: string): Promise<void> {
  await transaction.run('DELETE FROM prayer_drafts WHERE prayer_id = ?', [prayerId]);
}

export function createPrayerDraftRepository(context: RepositoryContext): PrayerDraftRepository {
  const { database, clock } = context;

  return {
    listDrafts: () =>
      readAccessiblePrayers(context, async (sources) => {
        const rows = await database.getAll<{ prayer_id: string; content: string }>(
          `SELECT prayer_id, content
           FROM ${sources.drafts}
           WHERE prayer_id NOT IN (SELECT id FROM prayers WHERE deleted_at IS NOT NULL)
           ORDER BY updated_at DESC
           LIMIT ?`,
          [MAX_LISTED_DRAFTS],
        );
        return rows.map((row) => ({ prayerId: row.prayer_id, content: JSON.parse(row.content) }));
      }),

    findDraft: (prayerId) =>
      readAccessiblePrayers<PrayerLookup<PrayerContent>>(context, async (sources) => {
        const row = await database.getFirst<{ content: string }>(
          `SELECT content FROM ${sources.drafts} WHERE prayer_id = ?`,
          [prayerId],
        );
        if (row) return { status: 'found', value: JSON.parse(row.content) };
        const isPrivate = await isPrayerPrivate(database, prayerId, { includeDraft: true });
        return { status: isPrivate && !context.isPrivateUnlocked() ? 'locked' : 'missing' };
      }),

    saveDraft: (prayerId, content) =>
      database.runTransaction(async (transaction) => {
        if (!content || getPrayerTitle(content) === '') return deleteDraftRow(transaction, prayerId);
        const includeDraft = !context.isPrivateUnlocked();
        const isPrivate =
          content.isPrivate || (await isPrayerPrivate(transaction, prayerId, { includeDraft }));
        await transaction.run(
          `INSERT INTO prayer_drafts (prayer_id, is_private, updated_at, content)
           VALUES (:prayerId, :isPrivate, :now, :content)
           ON CONFLICT (prayer_id) DO UPDATE SET is_private = :isPrivate, updated_at = :now, content = :content`,
          {
            prayerId,
            isPrivate: Number(isPrivate),
            now: clock.getNow().toISOString(),
            content: JSON.stringify(content),
          },
        );
      }),

    discardDraft: (prayerId) =>
      database.runTransaction(async (transaction) => {
        await assertPrayerAccess(context, transaction, prayerId, { includeDraft: true });
        await deleteDraftRow(transaction, prayerId);
      }),

    findAnswerDraft: (prayerId) =>
      readAccessiblePrayers(context, async (sources) => {
        const row = await database.getFirst<{ content: string }>(
          `SELECT content
           FROM prayer_answer_drafts
           JOIN ${sources.prayers} AS prayer ON prayer.id = prayer_id
           WHERE prayer_id = ?`,
          [prayerId],
        );
        return row && JSON.parse(row.content);
      }),

    saveAnswerDraft: async (prayerId, answer) => {
      await database.run(
        `INSERT INTO prayer_answer_drafts (prayer_id, content) VALUES (:prayerId, :content)
         ON CONFLICT (prayer_id) DO UPDATE SET content = :content`,
        { prayerId, content: JSON.stringify(answer) },
      );
    },
  };
}
