import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Series, SeriesDetail, SeriesSummary } from '../../models/Series';
import { SUMMARY_COLUMNS, toNoteSummary, type SummaryRow } from '../notes/noteRows';
import type { RepositoryContext } from '../RepositoryContext';

export const SERIES_PAGE_SIZE = 20;

export interface SeriesRepository {
  /** Newest first. */
  listSeries(offset: number): Promise<SeriesSummary[]>;
  getSeries(seriesId: string): Promise<SeriesDetail | null>;
  /** Resolves to the new series' id. */
  createSeries(title: string, noteIds: string[]): Promise<string>;
  renameSeries(seriesId: string, title: string): Promise<void>;
  /** Keeps the series' notes. */
  deleteSeries(seriesId: string): Promise<void>;
  /** Moves the notes out of any other series. */
  addNotes(seriesId: string, noteIds: string[]): Promise<void>;
  /** Also stops series suggestions for the note. */
  removeNote(noteId: string): Promise<void>;
}

async function assignSeries(
  executor: SqlExecutor,
  seriesId: string | null,
  noteIds: string[],
): Promise<void> {
  await executor.run('UPDATE notes SET series_id = ? WHERE id IN (SELECT value FROM json_each(?))', [
    seriesId,
    JSON.stringify(noteIds),
  ]);
}

export function createSeriesRepository({ database, clock, createId }: RepositoryContext): SeriesRepository {
  return {
    listSeries: (offset) =>
      database.getAll<SeriesSummary>(
        `SELECT id, title, created_at AS createdAt,
                (SELECT count(*) FROM notes WHERE series_id = series.id AND deleted_at IS NULL) AS noteCount
         FROM series
         ORDER BY created_at DESC, id DESC
         LIMIT ${SERIES_PAGE_SIZE} OFFSET ?`,
        [offset],
      ),

    async getSeries(seriesId) {
      const series = await database.getFirst<Series>(
        'SELECT id, title, created_at AS createdAt FROM series WHERE id = ?',
        [seriesId],
      );
      if (!series) return null;
      const rows = await database.getAll<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS}
         FROM notes
         WHERE series_id = ? AND deleted_at IS NULL
         ORDER BY date, created_at`,
        [seriesId],
      );
      return { ...series, notes: rows.map(toNoteSummary) };
    },

    createSeries: (title, noteIds) =>
      database.runTransaction(async (transaction) => {
        const seriesId = createId();
        await transaction.run('INSERT INTO series (id, title, created_at) VALUES (?, ?, ?)', [
          seriesId,
          title.trim(),
          clock.getNow().toISOString(),
        ]);
        await assignSeries(transaction, seriesId, noteIds);
        return seriesId;
      }),

    async renameSeries(seriesId, title) {
      await database.run('UPDATE series SET title = ? WHERE id = ?', [title.trim(), seriesId]);
    },

    async deleteSeries(seriesId) {
      await database.run('DELETE FROM series WHERE id = ?', [seriesId]);
    },

    addNotes: (seriesId, noteIds) => assignSeries(database, seriesId, noteIds),

    removeNote: (noteId) =>
      database.runTransaction(async (transaction) => {
        await assignSeries(transaction, null, [noteId]);
        await transaction.run(
          "INSERT OR IGNORE INTO declined_suggestions (note_id, kind) VALUES (?, 'series')",
          [noteId],
        );
      }),
  };
}
