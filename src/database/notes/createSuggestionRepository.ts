import type { NoteSuggestions, SuggestionKind } from '../../models/NoteSuggestions';
import { findFolderSuggestion } from '../folders/findFolderSuggestion';
import type { RepositoryContext } from '../RepositoryContext';
import { findSeriesMatch } from '../series/findSeriesMatch';
import { readNote } from './readNote';

export interface SuggestionRepository {
  /** Changes nothing. A kind is null when the note has one already, or declined it. */
  getSuggestions(noteId: string): Promise<NoteSuggestions>;
  declineSuggestions(noteId: string, kinds: SuggestionKind[]): Promise<void>;
}

export function createSuggestionRepository({ database }: RepositoryContext): SuggestionRepository {
  return {
    async getSuggestions(noteId) {
      const note = await readNote(database, noteId);
      if (!note) return { series: null, folder: null };
      const declinedRows = await database.getAll<{ kind: SuggestionKind }>(
        'SELECT kind FROM declined_suggestions WHERE note_id = ?',
        [noteId],
      );
      const declinedKinds = new Set(declinedRows.map((row) => row.kind));
      return {
        series: note.seriesId || declinedKinds.has('series') ? null : await findSeriesMatch(database, note),
        folder:
          note.folderId || declinedKinds.has('folder') ? null : await findFolderSuggestion(database, note),
      };
    },

    async declineSuggestions(noteId, kinds) {
      await database.run(
        'INSERT OR IGNORE INTO declined_suggestions (note_id, kind) SELECT ?, value FROM json_each(?)',
        [noteId, JSON.stringify(kinds)],
      );
    },
  };
}
