import type { EditableNote, Note, NoteContent } from '../../models/Note';
import type { RepositoryContext } from '../RepositoryContext';
import { readNote } from './readNote';
import { writeNote } from './writeNote';

export interface NoteRepository {
  getNote(noteId: string): Promise<Note | null>;
  getEditableNote(noteId: string): Promise<EditableNote>;
  /** Commits `content` and removes the note's draft. */
  saveNote(noteId: string, content: NoteContent): Promise<void>;
  /** Leaves the saved note as it is. */
  saveDraft(noteId: string, content: NoteContent): Promise<void>;
  discardDraft(noteId: string): Promise<void>;
}

function toContent(note: Note): NoteContent {
  const { kind, title, speaker, church, date, body, refs, themes, folderId, lessonText } = note;
  return { kind, title, speaker, church, date, body, refs, themes, folderId, lessonText };
}

export function createNoteRepository({ database, clock }: RepositoryContext): NoteRepository {
  return {
    getNote: (noteId) => readNote(database, noteId),

    async getEditableNote(noteId) {
      const note = await readNote(database, noteId);
      const draft = await database.getFirst<{ content: string; folderId: string | null }>(
        'SELECT content, folder_id AS folderId FROM note_drafts WHERE note_id = ?',
        [noteId],
      );
      return {
        savedContent: note && toContent(note),
        draftContent: draft && { ...(JSON.parse(draft.content) as NoteContent), folderId: draft.folderId },
      };
    },

    saveNote: (noteId, content) =>
      database.runTransaction(async (transaction) => {
        await writeNote(transaction, noteId, content, clock.getNow().toISOString());
        await transaction.run('DELETE FROM note_drafts WHERE note_id = ?', [noteId]);
      }),

    async saveDraft(noteId, content) {
      await database.run(
        `INSERT INTO note_drafts (note_id, date, folder_id, created_at, updated_at, content)
         VALUES (:noteId, :date, (SELECT id FROM folders WHERE id = :folderId), :now, :now, :content)
         ON CONFLICT (note_id) DO UPDATE SET
           date = excluded.date, folder_id = excluded.folder_id, updated_at = excluded.updated_at,
           content = excluded.content`,
        {
          noteId,
          date: content.date,
          folderId: content.folderId,
          now: clock.getNow().toISOString(),
          content: JSON.stringify(content),
        },
      );
    },

    async discardDraft(noteId) {
      await database.run('DELETE FROM note_drafts WHERE note_id = ?', [noteId]);
    },
  };
}
