import type { SqlExecutor } from '../../device/SqlDatabase';
import type { Stroke } from '../../models/Handwriting';

type StrokeRow = Omit<Stroke, 'points'> & { noteId: string; points: string };

export type StrokesByNoteId = Map<string, Stroke[]>;

const STROKE_COLUMNS = `
  stroke.note_id AS noteId, stroke.id, stroke.sequence, stroke.page_index AS pageIndex,
  stroke.color, stroke.width, stroke.points`;

function groupRows(rows: readonly StrokeRow[]): StrokesByNoteId {
  const strokesByNoteId: StrokesByNoteId = new Map();
  for (const { noteId, points, ...fields } of rows) {
    const strokes = strokesByNoteId.get(noteId) ?? [];
    strokes.push({ ...fields, points: JSON.parse(points) });
    strokesByNoteId.set(noteId, strokes);
  }
  return strokesByNoteId;
}

/** In drawing order: as last saved, or with the draft's changes applied. */
export async function readStrokes(
  executor: SqlExecutor,
  noteIds: readonly string[],
  revision: 'saved' | 'draft',
): Promise<StrokesByNoteId> {
  const rows = await executor.getAll<StrokeRow>(
    `SELECT ${STROKE_COLUMNS}
     FROM note_strokes AS stroke
     WHERE stroke.note_id IN (SELECT value FROM json_each(?)) AND stroke.state <> ?
     ORDER BY stroke.sequence`,
    [JSON.stringify(noteIds), revision === 'saved' ? 'added' : 'erased'],
  );
  return groupRows(rows);
}

/** The strokes of the first page that has any, with the draft's changes applied. */
export async function readFirstPageStrokes(
  executor: SqlExecutor,
  noteIds: readonly string[],
): Promise<StrokesByNoteId> {
  const rows = await executor.getAll<StrokeRow>(
    `SELECT ${STROKE_COLUMNS}
     FROM json_each(?) AS note
     CROSS JOIN note_strokes AS stroke ON stroke.note_id = note.value AND stroke.page_index = (
       SELECT min(page_index) FROM note_strokes WHERE note_id = note.value AND state <> 'erased'
     )
     WHERE stroke.state <> 'erased'
     ORDER BY stroke.sequence`,
    [JSON.stringify(noteIds)],
  );
  return groupRows(rows);
}
