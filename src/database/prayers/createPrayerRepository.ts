import type { SqlExecutor } from '../../device/SqlDatabase';
import type {
  Prayer,
  PrayerAnswer,
  PrayerContent,
  PrayerFilter,
  PrayerLookup,
  PrayerSummary,
} from '../../models/Prayer';
import type { RepositoryContext } from '../RepositoryContext';
import { assertPrayerAccess, isPrayerPrivate, updatePrayerRow } from './assertPrayerAccess';
import { deleteDraftRow } from './createPrayerDraftRepository';
import { readAccessiblePrayers } from './prayerAccess';
import {
  LAST_PRAYED_DATE,
  type PrayerRow,
  type PrayerSummaryRow,
  SUMMARY_COLUMNS,
  toPrayer,
  toPrayerSummary,
} from './prayerRows';
import { writePrayerContent } from './writePrayerContent';

export const PRAYER_PAGE_SIZE = 20;
const MAX_THEME_SUGGESTIONS = 30;

const FILTER_CLAUSES: Record<PrayerFilter, string> = {
  active: "WHERE status = 'active' ORDER BY created_at DESC, id DESC",
  answered: "WHERE status = 'answered' ORDER BY answered_date DESC, id DESC",
  archived: "WHERE status = 'archived' ORDER BY created_at DESC, id DESC",
  private: 'WHERE is_private = 1 ORDER BY created_at DESC, id DESC',
};

export interface PrayerRepository {
  listPrayers(filter: PrayerFilter, pageIndex?: number): Promise<PrayerSummary[]>;
  hasArchivedPrayers(): Promise<boolean>;
  /** The ids of the active prayers, least recently prayed first. */
  listPrayerQueue(): Promise<string[]>;
  /** The themes in use, most used first. */
  listThemeSuggestions(): Promise<string[]>;
  findPrayer(prayerId: string): Promise<PrayerLookup<Prayer>>;
  /** Creates or updates the prayer, and deletes its draft. */
  savePrayer(prayerId: string, content: PrayerContent): Promise<void>;
  /** Makes the saved prayer and its draft private. */
  makePrayerPrivate(prayerId: string): Promise<void>;
  recordAnswer(prayerId: string, answer: PrayerAnswer): Promise<void>;
  archivePrayer(prayerId: string): Promise<void>;
  /** Makes an answered or archived prayer active again. */
  reopenPrayer(prayerId: string): Promise<void>;
}

export function createPrayerRepository(context: RepositoryContext): PrayerRepository {
  const { database, clock } = context;

  function updatePrayer(
    transaction: SqlExecutor,
    prayerId: string,
    assignments: string,
    params?: Record<string, string>,
  ): Promise<void> {
    const allAssignments = `${assignments}, updated_at = :now, last_interacted_at = :now`;
    const now = clock.getNow().toISOString();
    return updatePrayerRow(context, transaction, prayerId, allAssignments, { ...params, now });
  }

  return {
    listPrayers: (filter, pageIndex = 0) =>
      readAccessiblePrayers(context, async (sources) => {
        const rows = await database.getAll<PrayerSummaryRow>(
          `SELECT ${SUMMARY_COLUMNS}
           FROM ${sources.prayers} AS prayer
           ${FILTER_CLAUSES[filter]}
           LIMIT ? OFFSET ?`,
          [PRAYER_PAGE_SIZE, pageIndex * PRAYER_PAGE_SIZE],
        );
        return rows.map(toPrayerSummary);
      }),

    hasArchivedPrayers: () =>
      readAccessiblePrayers(context, async (sources) => {
        const row = await database.getFirst(
          `SELECT 1 FROM ${sources.prayers} WHERE status = 'archived' LIMIT 1`,
        );
        return row !== null;
      }),

    listPrayerQueue: () =>
      readAccessiblePrayers(context, async (sources) => {
        const rows = await database.getAll<{ id: string }>(
          `SELECT id
           FROM ${sources.prayers} AS prayer
           WHERE status = 'active'
           ORDER BY ${LAST_PRAYED_DATE} NULLS FIRST, created_at, id`,
        );
        return rows.map((row) => row.id);
      }),

    listThemeSuggestions: () =>
      readAccessiblePrayers(context, async (sources) => {
        const rows = await database.getAll<{ theme: string }>(
          `SELECT min(theme) AS theme
           FROM ${sources.themes}
           GROUP BY theme_key
           ORDER BY count(*) DESC, theme_key
           LIMIT ?`,
          [MAX_THEME_SUGGESTIONS],
        );
        return rows.map((row) => row.theme);
      }),

    findPrayer: (prayerId) =>
      readAccessiblePrayers<PrayerLookup<Prayer>>(context, async (sources) => {
        const row = await database.getFirst<PrayerRow>(
          `SELECT ${SUMMARY_COLUMNS}, body, themes, answer_text, created_at
           FROM ${sources.prayers} AS prayer
           WHERE id = ?`,
          [prayerId],
        );
        if (row) return { status: 'found', value: toPrayer(row) };
        const isLocked = (await isPrayerPrivate(database, prayerId)) && !context.isPrivateUnlocked();
        return { status: isLocked ? 'locked' : 'missing' };
      }),

    savePrayer: (prayerId, content) =>
      database.runTransaction(async (transaction) => {
        await assertPrayerAccess(context, transaction, prayerId, { includeDraft: true });
        await writePrayerContent(transaction, prayerId, content, clock.getNow());
        await deleteDraftRow(transaction, prayerId);
      }),

    makePrayerPrivate: (prayerId) =>
      database.runTransaction(async (transaction) => {
        await updatePrayer(transaction, prayerId, 'is_private = 1');
        await transaction.run(
          `UPDATE prayer_drafts
           SET is_private = 1, content = json_set(content, '$.isPrivate', json('true'))
           WHERE prayer_id = ?`,
          [prayerId],
        );
      }),

    recordAnswer: (prayerId, { text, date }) =>
      database.runTransaction(async (transaction) => {
        const assignments = "status = 'answered', answer_text = :text, answered_date = :date";
        await updatePrayer(transaction, prayerId, assignments, { text: text.trim(), date });
        await transaction.run('DELETE FROM prayer_answer_drafts WHERE prayer_id = ?', [prayerId]);
      }),

    archivePrayer: (prayerId) =>
      database.runTransaction((transaction) =>
        updatePrayer(transaction, prayerId, "status = 'archived', answered_date = NULL"),
      ),

    reopenPrayer: (prayerId) =>
      database.runTransaction((transaction) =>
        updatePrayer(transaction, prayerId, "status = 'active', answered_date = NULL"),
      ),
  };
}
