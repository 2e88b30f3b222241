import type { Timestamp } from '../../models/dates';
import type { TrashedNote } from '../../models/Note';
import type { VerseRef } from '../../models/VerseRef';
import type { RepositoryContext } from '../RepositoryContext';

const MAX_LISTED_NOTES = 200;

export interface NoteTrashRepository {
  /** Most recently trashed first. Notes beyond MAX_LISTED_NOTES appear as the listed ones leave the trash. */
  listTrashedNotes(): Promise<TrashedNote[]>;
  trashNote(noteId: string): Promise<void>;
  restoreNote(noteId: string): Promise<void>;
  /** Permanently deletes a trashed note. */
  deleteNote(noteId: string): Promise<void>;
  /** Permanently deletes the notes trashed before `cutoff`. */
  purgeNotes(cutoff: Timestamp): Promise<void>;
}

export function createNoteTrashRepository({ database, clock }: RepositoryContext): NoteTrashRepository {
  return {
    async listTrashedNotes() {
      const rows = await database.getAll<Omit<TrashedNote, 'passages'> & { passages: string }>(
        `SELECT id, title, passages, deleted_at AS deletedAt
         FROM notes
         WHERE deleted_at IS NOT NULL
         ORDER BY deleted_at DESC
         LIMIT ?`,
        [MAX_LISTED_NOTES],
      );
      return rows.map((row) => ({ ...row, passages: JSON.parse(row.passages) as VerseRef[] }));
    },

    async trashNote(noteId) {
      await database.run('UPDATE notes SET deleted_at = ? WHERE id = ?', [
        clock.getNow().toISOString(),
        noteId,
      ]);
    },

    async restoreNote(noteId) {
      await database.run('UPDATE notes SET deleted_at = NULL WHERE id = ?', [noteId]);
    },

    async deleteNote(noteId) {
      await database.run('DELETE FROM notes WHERE id = ? AND deleted_at IS NOT NULL', [noteId]);
    },

    async purgeNotes(cutoff) {
      await database.run('DELETE FROM notes WHERE deleted_at < ?', [cutoff]);
    },
  };
}
