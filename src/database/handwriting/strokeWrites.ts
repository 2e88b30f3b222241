import type { SqlExecutor } from '../../device/SqlDatabase';
import { createThumbnail } from '../../domain/handwriting/createThumbnail';
import type { StrokeEdit } from '../../models/Handwriting';
import { readFirstPageStrokes } from './strokeReads';

/** Records `edit` as a draft change. */
export async function writeStrokeEdit(
  transaction: SqlExecutor,
  noteId: string,
  edit: StrokeEdit,
): Promise<void> {
  if (edit.operation === 'remove') {
    const strokeIds = JSON.stringify(edit.strokes.map((stroke) => stroke.id));
    await transaction.run(
      `DELETE FROM note_strokes
       WHERE id IN (SELECT value FROM json_each(?)) AND state = 'added'`,
      [strokeIds],
    );
    await transaction.run(
      `UPDATE note_strokes SET state = 'erased'
       WHERE id IN (SELECT value FROM json_each(?))`,
      [strokeIds],
    );
    return;
  }
  for (const stroke of edit.strokes) {
    await transaction.run(
      `INSERT INTO note_strokes (id, note_id, sequence, state, page_index, color, width, points)
       VALUES (:id, :noteId, :sequence, 'added', :pageIndex, :color, :width, :points)
       ON CONFLICT (id) DO UPDATE SET state = 'saved' WHERE state = 'erased'`,
      { ...stroke, noteId, points: JSON.stringify(stroke.points) },
    );
  }
}

async function resolveDraftStrokes(
  transaction: SqlExecutor,
  noteId: string,
  deletedState: 'added' | 'erased',
): Promise<void> {
  await transaction.run(
    `DELETE FROM note_strokes
     WHERE note_id = ? AND state <> 'saved' AND state = ?`,
    [noteId, deletedState],
  );
  await transaction.run(
    `UPDATE note_strokes SET state = 'saved'
     WHERE note_id = ? AND state <> 'saved'`,
    [noteId],
  );
}

/** Belongs in the transaction that saves the note, after its row is written. */
export async function commitDraftStrokes(transaction: SqlExecutor, noteId: string): Promise<void> {
  await resolveDraftStrokes(transaction, noteId, 'erased');
  const strokes = (await readFirstPageStrokes(transaction, [noteId])).get(noteId) ?? [];
  await transaction.run(
    `INSERT INTO note_thumbnails (note_id, thumbnail) VALUES (?, ?)
     ON CONFLICT (note_id) DO UPDATE SET thumbnail = excluded.thumbnail`,
    [noteId, JSON.stringify(createThumbnail(strokes))],
  );
}

export function discardDraftStrokes(transaction: SqlExecutor, noteId: string): Promise<void> {
  return resolveDraftStrokes(transaction, noteId, 'added');
}
