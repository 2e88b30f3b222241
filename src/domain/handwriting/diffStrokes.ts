import type { Stroke, StrokeEdit } from '../../models/Handwriting';

function subtractStrokes(strokes: readonly Stroke[], otherStrokes: readonly Stroke[]): Stroke[] {
  const otherIds = new Set(otherStrokes.map((stroke) => stroke.id));
  return strokes.filter((stroke) => !otherIds.has(stroke.id));
}

/** The edits that turn `previousStrokes` into `strokes`; none when they are the same. */
export function diffStrokes(previousStrokes: readonly Stroke[], strokes: readonly Stroke[]): StrokeEdit[] {
  const edits: StrokeEdit[] = [
    { operation: 'remove', strokes: subtractStrokes(previousStrokes, strokes) },
    { operation: 'add', strokes: subtractStrokes(strokes, previousStrokes) },
  ];
  return edits.filter((edit) => edit.strokes.length > 0);
}
