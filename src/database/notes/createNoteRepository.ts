import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Timestamp } from '../../models/dates';
import type { Stroke, StrokeEdit } from '../../models/Handwriting';
import type { EditableNote, Note, NoteContent } from '../../models/Note';
import { readStrokes } from '../handwriting/strokeReads';
import { commitDraftStrokes, discardDraftStrokes, writeStrokeEdit } from '../handwriting/strokeWrites';
import type { RepositoryContext } from '../RepositoryContext';
import { readNote } from './readNote';
import { writeNote } from './writeNote';

export interface NoteRepository {
  getNote(noteId: string): Promise<Note | null>;
  getSavedStrokes(noteId: string): Promise<Stroke[]>;
  hasDraft(noteId: string): Promise<boolean>;
  getEditableNote(noteId: string): Promise<EditableNote>;
  /** Commits `content`, the draft's strokes and any further `strokeEdits`, and removes the note's draft. */
  saveNote(noteId: string, content: NoteContent, strokeEdits?: readonly StrokeEdit[]): Promise<void>;
  /** Leaves the saved note as it is. `strokeEdits` are the changes since the last write. */
  saveDraft(noteId: string, content: NoteContent, strokeEdits?: readonly StrokeEdit[]): Promise<void>;
  discardDraft(noteId: string): Promise<void>;
}

function toContent(note: Note): NoteContent {
  const { kind, title, speaker, church, date, body, refs, themes, folderId, lessonText } = note;
  return { kind, title, speaker, church, date, body, refs, themes, folderId, lessonText };
}

async function writeDraft(
  executor: SqlExecutor,
  noteId: string,
  content: NoteContent,
  now: Timestamp,
): Promise<void> {
  await executor.run(
    `INSERT INTO note_drafts (note_id, date, folder_id, created_at, updated_at, content)
     VALUES (:noteId, :date, (SELECT id FROM folders WHERE id = :folderId), :now, :now, :content)
     ON CONFLICT (note_id) DO UPDATE SET
       date = excluded.date, folder_id = excluded.folder_id, updated_at = excluded.updated_at,
       content = excluded.content`,
    { noteId, date: content.date, folderId: content.folderId, now, content: JSON.stringify(content) },
  );
}

async function readDraft(executor: SqlExecutor, noteId: string): Promise<NoteContent | null> {
  const draft = await executor.getFirst<{ content: string; folderId: string | null }>(
    'SELECT content, folder_id AS folderId FROM note_drafts WHERE note_id = ?',
    [noteId],
  );
  return draft && { ...(JSON.parse(draft.content) as NoteContent), folderId: draft.folderId };
}

export function createNoteRepository({ database, clock }: RepositoryContext): NoteRepository {
  async function getStrokes(noteId: string, revision: 'saved' | 'draft'): Promise<Stroke[]> {
    return (await readStrokes(database, [noteId], revision)).get(noteId) ?? [];
  }

  return {
    getNote: (noteId) => readNote(database, noteId),
    getSavedStrokes: (noteId) => getStrokes(noteId, 'saved'),
    hasDraft: async (noteId) => (await readDraft(database, noteId)) !== null,

    async getEditableNote(noteId) {
      const note = await readNote(database, noteId);
      const draftContent = await readDraft(database, noteId);
      const savedStrokes = note?.kind === 'handwritten' ? await getStrokes(noteId, 'saved') : [];
      const draftStrokes =
        draftContent?.kind === 'handwritten' ? await getStrokes(noteId, 'draft') : savedStrokes;
      return { savedContent: note && toContent(note), draftContent, savedStrokes, draftStrokes };
    },

    saveNote: (noteId, content, strokeEdits = []) =>
      database.runTransaction(async (transaction) => {
        await writeNote(transaction, noteId, content, clock.getNow().toISOString());
        for (const edit of strokeEdits) await writeStrokeEdit(transaction, noteId, edit);
        if (content.kind === 'handwritten') await commitDraftStrokes(transaction, noteId);
        await transaction.run('DELETE FROM note_drafts WHERE note_id = ?', [noteId]);
      }),

    saveDraft: (noteId, content, strokeEdits = []) =>
      database.runTransaction(async (transaction) => {
        await writeDraft(transaction, noteId, content, clock.getNow().toISOString());
        for (const edit of strokeEdits) await writeStrokeEdit(transaction, noteId, edit);
      }),

    discardDraft: (noteId) =>
      database.runTransaction(async (transaction) => {
        await discardDraftStrokes(transaction, noteId);
        await transaction.run('DELETE FROM note_drafts WHERE note_id = ?', [noteId]);
      }),
  };
}
