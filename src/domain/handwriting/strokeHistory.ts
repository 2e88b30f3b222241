import type { Stroke, StrokeEdit } from '../../models/Handwriting';

export interface StrokeHistory {
  /** In drawing order. */
  strokes: readonly Stroke[];
  undoStack: readonly StrokeEdit[];
  redoStack: readonly StrokeEdit[];
}

/** A new history, and the edit that storage must apply to match it. */
export interface HistoryTransition {
  history: StrokeHistory;
  edit: StrokeEdit;
}

export function applyStrokeEdit(strokes: readonly Stroke[], edit: StrokeEdit): Stroke[] {
  const editedIds = new Set(edit.strokes.map((stroke) => stroke.id));
  const otherStrokes = strokes.filter((stroke) => !editedIds.has(stroke.id));
  if (edit.operation === 'remove') return otherStrokes;
  return [...otherStrokes, ...edit.strokes].sort((left, right) => left.sequence - right.sequence);
}

export function recordEdit({ strokes, undoStack }: StrokeHistory, edit: StrokeEdit): HistoryTransition {
  return {
    edit,
    history: { strokes: applyStrokeEdit(strokes, edit), undoStack: [...undoStack, edit], redoStack: [] },
  };
}

export function undoEdit({ strokes, undoStack, redoStack }: StrokeHistory): HistoryTransition | null {
  const lastEdit = undoStack[undoStack.length - 1];
  if (!lastEdit) return null;
  const edit: StrokeEdit = { ...lastEdit, operation: lastEdit.operation === 'add' ? 'remove' : 'add' };
  return {
    edit,
    history: {
      strokes: applyStrokeEdit(strokes, edit),
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, lastEdit],
    },
  };
}

export function redoEdit(history: StrokeHistory): HistoryTransition | null {
  const edit = history.redoStack[history.redoStack.length - 1];
  if (!edit) return null;
  return {
    edit,
    history: { ...recordEdit(history, edit).history, redoStack: history.redoStack.slice(0, -1) },
  };
}
