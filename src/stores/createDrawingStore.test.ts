import { buildStroke } from '../../test/factories/buildStroke';
import type { PointerSample } from '../domain/handwriting/pointerTrace';
import type { DrawingTool, Stroke } from '../models/Handwriting';
import { countPages, createDrawingStore } from './createDrawingStore';

const PEN: DrawingTool = { kind: 'pen', color: 'blue', width: 'fine' };
const ERASER: DrawingTool = { kind: 'eraser' };

function buildFingerSample(x: number, y: number, pointerId = 1): PointerSample {
  return { pointerId, isStylus: false, x, y, pressure: null };
}

function buildStylusSample(x: number, y: number): PointerSample {
  return { pointerId: 9, isStylus: true, x, y, pressure: 0.8 };
}

function createFixture(strokes: Stroke[] = []) {
  const changes: (readonly Stroke[])[] = [];
  const store = createDrawingStore({
    strokes,
    createId: () => `new-${changes.length}`,
    onChange: (changedStrokes) => changes.push(changedStrokes),
  });
  return { store, changes, listPoints: () => store.getState().visibleStrokes.map((stroke) => stroke.points) };
}

test('reports a stroke when its pointer lifts', () => {
  const { store, changes } = createFixture([buildStroke(7)]);
  store.beginTrace(buildFingerSample(10, 10), PEN);
  store.endTrace(buildFingerSample(20, 30));
  const expectedStroke = buildStroke(8, {
    id: 'new-0',
    color: 'blue',
    width: 'fine',
    points: [
      [10, 10],
      [20, 30],
    ],
  });
  expect(changes).toEqual([[buildStroke(7), expectedStroke]]);
});

test('changes only the active trace while a pen moves', () => {
  const { store } = createFixture(Array.from({ length: 2000 }, (_, index) => buildStroke(index)));
  const { history, visibleStrokes } = store.getState();
  store.beginTrace(buildFingerSample(10, 10), PEN);
  store.moveTrace(buildFingerSample(200, 100));
  expect(store.getState().history).toBe(history);
  expect(store.getState().visibleStrokes).toBe(visibleStrokes);
});

test('leaves no mark from a palm that lands before or during a stylus stroke', () => {
  const { store, listPoints } = createFixture();
  store.beginTrace(buildFingerSample(500, 500), PEN);
  store.beginTrace(buildStylusSample(10, 10), PEN);
  store.beginTrace(buildFingerSample(600, 600, 2), PEN);
  store.endTrace(buildFingerSample(500, 500));
  store.endTrace(buildStylusSample(20, 20));
  expect(listPoints()).toEqual([
    [
      [10, 10, 0.8],
      [20, 20, 0.8],
    ],
  ]);
});

test('leaves no mark at the start of a two-finger scroll', () => {
  const { store, listPoints } = createFixture();
  store.beginTrace(buildFingerSample(10, 10), PEN);
  store.beginTrace(buildFingerSample(100, 10, 2), PEN);
  store.endTrace(buildFingerSample(10, 400));
  expect(listPoints()).toEqual([]);
});

test('keeps a long stroke that the system interrupts', () => {
  const { store, listPoints } = createFixture();
  store.beginTrace(buildFingerSample(10, 10), PEN);
  store.moveTrace(buildFingerSample(400, 10));
  store.interruptTrace();
  expect(listPoints()).toHaveLength(1);
});

test('erases only on the page under the eraser', () => {
  const { store } = createFixture([buildStroke(1), buildStroke(2, { pageIndex: 1 })]);
  store.beginTrace(buildFingerSample(200, 100), ERASER);
  expect(store.getState().visibleStrokes.map((stroke) => stroke.sequence)).toEqual([2]);
});

test('undoes one sweep of the eraser in one step', () => {
  const strokes = [buildStroke(1), buildStroke(2, { points: [[200, 300]] })];
  const { store, changes } = createFixture(strokes);
  store.beginTrace(buildFingerSample(200, 100), ERASER);
  store.endTrace(buildFingerSample(200, 300));
  store.undo();
  expect(changes).toEqual([[], strokes]);
});

test('reports no change when the eraser touches nothing', () => {
  const { store, changes } = createFixture([buildStroke(1)]);
  store.beginTrace(buildFingerSample(900, 900), ERASER);
  store.endTrace(buildFingerSample(900, 950));
  expect(changes).toEqual([]);
});

test('offers a blank page after the last one with ink', () => {
  expect([countPages([]), countPages([buildStroke(1, { pageIndex: 2 })])]).toEqual([1, 4]);
});
