import type { PrintableNote } from '../../domain/export/renderNotes';
import { readStrokes } from '../handwriting/strokeReads';
import { NOTE_COLUMNS, toNote, type NoteRow } from '../notes/noteRows';
import type { RepositoryContext } from '../RepositoryContext';

/** Reads notes as last saved, without their drafts. */
export interface ExportRepository {
  /** In date order. */
  getSeriesNotes(seriesId: string): Promise<PrintableNote[]>;
}

export function createExportRepository({ database }: RepositoryContext): ExportRepository {
  return {
    async getSeriesNotes(seriesId) {
      const rows = await database.getAll<NoteRow>(
        `SELECT ${NOTE_COLUMNS}
         FROM notes
         WHERE series_id = ? AND deleted_at IS NULL
         ORDER BY date, created_at`,
        [seriesId],
      );
      const strokesByNoteId = await readStrokes(
        database,
        rows.map((row) => row.id),
        'saved',
      );
      return rows.map((row) => ({ ...toNote(row), strokes: strokesByNoteId.get(row.id) ?? [] }));
    },
  };
}
