import type { SqlExecutor } from '../../device/SqlDatabase';
import { toSpeakerKey } from '../../domain/notes/toSpeakerKey';
import type { Note } from '../../models/Note';
import type { NoteSuggestions } from '../../models/NoteSuggestions';

/** The folder with most notes by the same speaker or on a shared theme. A tie goes to the latest used. */
export function findFolderSuggestion(executor: SqlExecutor, note: Note): Promise<NoteSuggestions['folder']> {
  return executor.getFirst(
    `SELECT folders.id, folders.name
     FROM notes
     JOIN folders ON folders.id = notes.folder_id
     WHERE notes.deleted_at IS NULL AND notes.id IN (
       SELECT id FROM notes WHERE speaker_key = :speakerKey AND :speakerKey <> '' AND deleted_at IS NULL
       UNION ALL
       SELECT other.note_id
       FROM note_themes AS own
       JOIN note_themes AS other USING (theme_key)
       WHERE own.note_id = :noteId
     )
     GROUP BY folders.id
     ORDER BY count(*) DESC, max(notes.updated_at) DESC
     LIMIT 1`,
    { noteId: note.id, speakerKey: toSpeakerKey(note.speaker) },
  );
}
