import type { Stroke, StrokeEdit } from '../../models/Handwriting';

export interface StrokeHistory {
  /** In drawing order. */
  strokes: readonly Stroke[];
  undoStack: readonly StrokeEdit[];
  redoStack: readonly StrokeEdit[];
}

export function applyStrokeEdit(strokes: readonly Stroke[], edit: StrokeEdit): Stroke[] {
  const editedIds = new Set(edit.strokes.map((stroke) => stroke.id));
  const otherStrokes = strokes.filter((stroke) => !editedIds.has(stroke.id));
  if (edit.operation === 'remove') return otherStrokes;
  return [...otherStrokes, ...edit.strokes].sort((left, right) => left.sequence - right.sequence);
}

export function recordEdit({ strokes, undoStack }: StrokeHistory, edit: StrokeEdit): StrokeHistory {
  return { strokes: applyStrokeEdit(strokes, edit), undoStack: [...undoStack, edit], redoStack: [] };
}

export function undoEdit(history: StrokeHistory): StrokeHistory {
  const edit = history.undoStack.at(-1);
  if (!edit) return history;
  return {
    strokes: applyStrokeEdit(history.strokes, {
      ...edit,
      operation: edit.operation === 'add' ? 'remove' : 'add',
    }),
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, edit],
  };
}

export function redoEdit(history: StrokeHistory): StrokeHistory {
  const edit = history.redoStack.at(-1);
  return edit ? { ...recordEdit(history, edit), redoStack: history.redoStack.slice(0, -1) } : history;
}
