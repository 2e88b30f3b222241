import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Note } from '../../models/Note';
import { NOTE_COLUMNS, toNote, type NoteRow } from './noteRows';

/** Null when the note was never saved or is in the trash. */
export async function readNote(executor: SqlExecutor, noteId: string): Promise<Note | null> {
  const row = await executor.getFirst<NoteRow>(
    `SELECT ${NOTE_COLUMNS}
     FROM notes
     WHERE id = ? AND deleted_at IS NULL`,
    [noteId],
  );
  return row && toNote(row);
}
