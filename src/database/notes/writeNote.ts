import type { SqlExecutor } from '../../device/SqlDatabase';
import { getExcerpt, getPassages } from '../../domain/notes/noteContent';
import { toSpeakerKey } from '../../domain/notes/toSpeakerKey';
import { parseReferences } from '../../domain/references/parseReferences';
import { getLastVerse } from '../../domain/references/verseRefs';
import { getStoredKeys } from '../../domain/series/seriesMatchKeys';
import { getDistinctNames, toNameKey } from '../../domain/text/normalizeText';
import type { Timestamp } from '../../models/dates';
import type { Note, NoteContent } from '../../models/Note';
import { writeFingerprint } from '../duplicates/writeFingerprint';

type WrittenNote = NoteContent & Pick<Note, 'id' | 'passages'>;

async function writeNoteRow(transaction: SqlExecutor, note: WrittenNote, now: Timestamp): Promise<void> {
  // The folder is looked up because it may have been deleted while the note was open.
  await transaction.run(
    `INSERT INTO notes (id, kind, title, speaker, speaker_key, church, date, refs, passages, themes, folder_id,
                        created_at, updated_at, excerpt, lesson_text, body)
     VALUES (:id, :kind, :title, :speaker, :speakerKey, :church, :date, :refs, :passages, :themes,
             (SELECT id FROM folders WHERE id = :folderId), :now, :now, :excerpt, :lessonText, :body)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, speaker = excluded.speaker, speaker_key = excluded.speaker_key,
       church = excluded.church, date = excluded.date, refs = excluded.refs, passages = excluded.passages,
       themes = excluded.themes, folder_id = excluded.folder_id, updated_at = excluded.updated_at,
       deleted_at = NULL, excerpt = excluded.excerpt, lesson_text = excluded.lesson_text, body = excluded.body`,
    {
      id: note.id,
      kind: note.kind,
      title: note.title.trim(),
      speaker: note.speaker.trim(),
      speakerKey: toSpeakerKey(note.speaker),
      church: note.church.trim(),
      date: note.date,
      refs: JSON.stringify(note.refs),
      passages: JSON.stringify(note.passages),
      themes: JSON.stringify(note.themes),
      folderId: note.folderId,
      excerpt: getExcerpt(note),
      lessonText: note.lessonText.trim(),
      body: note.body,
      now,
    },
  );
}

async function writeRefs(transaction: SqlExecutor, note: WrittenNote): Promise<void> {
  const mentionedRefs = parseReferences(`${note.body}\n${note.lessonText}`).flatMap((match) => match.refs);
  const rows = [
    ...note.passages.map((ref) => ({ ref, source: 'passage' })),
    ...mentionedRefs.map((ref) => ({ ref, source: 'body' })),
  ].map(({ ref, source }) => [ref.book, ref.chapter, ref.verseStart, getLastVerse(ref), source]);

  await transaction.run('DELETE FROM note_refs WHERE note_id = ?', [note.id]);
  await transaction.run(
    `INSERT OR IGNORE INTO note_refs (note_id, book, chapter, verse_start, verse_end, source)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [note.id, JSON.stringify(rows)],
  );
}

async function writeThemes(transaction: SqlExecutor, { id, themes }: WrittenNote): Promise<void> {
  await transaction.run('DELETE FROM note_themes WHERE note_id = ?', [id]);
  await transaction.run(
    `INSERT INTO note_themes (note_id, theme_key, theme)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [id, JSON.stringify(themes.map((theme) => [toNameKey(theme), theme]))],
  );
}

async function writeMatchKeys(transaction: SqlExecutor, note: WrittenNote): Promise<void> {
  await transaction.run('DELETE FROM note_match_keys WHERE note_id = ?', [note.id]);
  await transaction.run(
    `INSERT INTO note_match_keys (match_key, date, note_id)
     SELECT value, ?, ? FROM json_each(?)`,
    [note.date, note.id, JSON.stringify(getStoredKeys(note))],
  );
}

/** Inserts or updates a note and everything derived from it. */
export async function writeNote(
  transaction: SqlExecutor,
  noteId: string,
  content: NoteContent,
  now: Timestamp,
): Promise<void> {
  const note = {
    ...content,
    id: noteId,
    passages: getPassages(content),
    themes: getDistinctNames(content.themes),
  };
  await writeNoteRow(transaction, note, now);
  await writeRefs(transaction, note);
  await writeThemes(transaction, note);
  await writeMatchKeys(transaction, note);
  await writeFingerprint(transaction, noteId, note.body);
}
