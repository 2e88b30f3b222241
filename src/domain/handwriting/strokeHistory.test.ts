import { buildStroke } from '../../../test/factories/buildStroke';
import { recordEdit, redoEdit, undoEdit, type StrokeHistory } from './strokeHistory';

const [first, second, third] = [buildStroke(1), buildStroke(2), buildStroke(3)];
const INITIAL_HISTORY: StrokeHistory = { strokes: [first, second], undoStack: [], redoStack: [] };
const UNDONE_HISTORY: StrokeHistory = {
  ...INITIAL_HISTORY,
  redoStack: [{ operation: 'add', strokes: [third] }],
};

test('undoes a stroke by removing it', () => {
  expect(undoEdit(recordEdit(INITIAL_HISTORY, { operation: 'add', strokes: [third] }))).toEqual(
    UNDONE_HISTORY,
  );
});

test('restores an erased stroke beneath the later ones', () => {
  expect(undoEdit(recordEdit(INITIAL_HISTORY, { operation: 'remove', strokes: [first] })).strokes).toEqual([
    first,
    second,
  ]);
});

test('redoes an undone stroke', () => {
  expect(redoEdit(UNDONE_HISTORY)).toMatchObject({ strokes: [first, second, third], redoStack: [] });
});

test('clears the redo stack on a new edit', () => {
  expect(recordEdit(UNDONE_HISTORY, { operation: 'remove', strokes: [first] }).redoStack).toEqual([]);
});

test('has nothing to undo in strokes that were loaded', () => {
  expect(undoEdit(INITIAL_HISTORY)).toBe(INITIAL_HISTORY);
});
