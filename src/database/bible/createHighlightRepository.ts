import type { Highlight, HighlightColor, VerseColors } from '../../models/Highlight';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';
import type { RepositoryContext } from '../RepositoryContext';

export interface HighlightRepository {
  getChapterColors(chapterRef: ChapterRef): Promise<VerseColors>;
  /** Applies all of `changes` or none. `null` removes a verse's highlight. */
  setColors(chapterRef: ChapterRef, changes: VerseColors): Promise<void>;
  /** One page in canonical order, starting after `previousRef`. */
  listHighlights(color: HighlightColor | null, previousRef?: VerseRef): Promise<Highlight[]>;
  countByColor(): Promise<Partial<Record<HighlightColor, number>>>;
  /** Every highlighted verse, in canonical order. */
  getHighlightRefs(): Promise<VerseRef[]>;
}

export const HIGHLIGHT_PAGE_SIZE = 50;

export function createHighlightRepository({
  database,
  clock,
  createId,
}: RepositoryContext): HighlightRepository {
  return {
    async getChapterColors({ book, chapter }) {
      const rows = await database.getAll<{ verse: number; color: HighlightColor }>(
        'SELECT verse, color FROM highlights WHERE book = ? AND chapter = ?',
        [book, chapter],
      );
      return Object.fromEntries(rows.map(({ verse, color }) => [verse, color]));
    },

    setColors({ book, chapter }, changes) {
      const rows = Object.entries(changes).map(([verse, color]) => ({
        id: createId(),
        verse: Number(verse),
        color,
      }));
      const params = { book, chapter, rows: JSON.stringify(rows) };
      return database.runTransaction(async (transaction) => {
        await transaction.run(
          `DELETE FROM highlights
           WHERE book = :book AND chapter = :chapter
             AND verse IN (SELECT value ->> 'verse' FROM json_each(:rows) WHERE value ->> 'color' IS NULL)`,
          params,
        );
        await transaction.run(
          `INSERT INTO highlights (id, book, chapter, verse, color, created_at)
           SELECT value ->> 'id', :book, :chapter, value ->> 'verse', value ->> 'color', :createdAt
           FROM json_each(:rows) WHERE value ->> 'color' IS NOT NULL
           ON CONFLICT (book, chapter, verse) DO UPDATE SET color = excluded.color`,
          { ...params, createdAt: clock.getNow().toISOString() },
        );
      });
    },

    async listHighlights(color, previousRef = { book: 0, chapter: 0, verseStart: 0 }) {
      const rows = await database.getAll<Omit<Highlight, 'ref'> & VerseRef>(
        `SELECT id, book, chapter, verse AS verseStart, color, created_at AS createdAt
         FROM highlights
         WHERE (book, chapter, verse) > (:book, :chapter, :verse) AND (:color IS NULL OR color = :color)
         ORDER BY book, chapter, verse
         LIMIT ${HIGHLIGHT_PAGE_SIZE}`,
        { book: previousRef.book, chapter: previousRef.chapter, verse: previousRef.verseStart, color },
      );
      return rows.map(({ book, chapter, verseStart, ...highlight }) => ({
        ...highlight,
        ref: { book, chapter, verseStart },
      }));
    },

    async countByColor() {
      const rows = await database.getAll<{ color: HighlightColor; count: number }>(
        'SELECT color, count(*) AS count FROM highlights GROUP BY color',
      );
      return Object.fromEntries(rows.map(({ color, count }) => [color, count]));
    },

    getHighlightRefs: () =>
      database.getAll(
        'SELECT book, chapter, verse AS verseStart FROM highlights ORDER BY book, chapter, verse',
      ),
  };
}
