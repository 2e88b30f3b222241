import type { SqlExecutor } from '../../device/SqlDatabase';
import { createThumbnail } from '../../domain/handwriting/createThumbnail';
import type { Thumbnail } from '../../models/Handwriting';
import type { NoteSummary } from '../../models/Note';
import { readFirstPageStrokes } from './strokeReads';

/** By note id. Save stores a note's thumbnail; a draft's is made from its strokes. */
export async function readThumbnails(
  executor: SqlExecutor,
  notes: readonly NoteSummary[],
): Promise<Map<string, Thumbnail>> {
  const handwrittenNotes = notes.filter((note) => note.kind === 'handwritten');
  if (handwrittenNotes.length === 0) return new Map();
  const savedIds = handwrittenNotes.filter((note) => !note.hasDraft).map((note) => note.id);
  const draftIds = handwrittenNotes.filter((note) => note.hasDraft).map((note) => note.id);
  const rows = await executor.getAll<{ noteId: string; thumbnail: string }>(
    `SELECT note_id AS noteId, thumbnail
     FROM note_thumbnails
     WHERE note_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(savedIds)],
  );
  const thumbnails = new Map(rows.map((row) => [row.noteId, JSON.parse(row.thumbnail) as Thumbnail]));
  for (const [noteId, strokes] of await readFirstPageStrokes(executor, draftIds))
    thumbnails.set(noteId, createThumbnail(strokes));
  return thumbnails;
}
