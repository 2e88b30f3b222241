import { createStore, type StoreApi } from 'zustand';

import { diffStrokes } from '../domain/handwriting/diffStrokes';
import { findErasedStrokes } from '../domain/handwriting/findErasedStrokes';
import {
  extendTrace,
  isDeliberateTrace,
  startTrace,
  type PointerSample,
  type PointerTrace,
} from '../domain/handwriting/pointerTrace';
import {
  applyStrokeEdit,
  recordEdit,
  redoEdit,
  undoEdit,
  type StrokeHistory,
} from '../domain/handwriting/strokeHistory';
import type { DrawingTool, Stroke } from '../models/Handwriting';

interface DrawingState {
  history: StrokeHistory;
  /** The history's strokes without those that the eraser has touched since it went down. */
  visibleStrokes: readonly Stroke[];
  activeTrace: (PointerTrace & { tool: DrawingTool }) | null;
}

export interface DrawingStore extends StoreApi<DrawingState> {
  beginTrace(sample: PointerSample, tool: DrawingTool): void;
  moveTrace(sample: PointerSample): void;
  endTrace(sample: PointerSample): void;
  /** Ends the trace without its pointer lifting, and drops it when it looks accidental. */
  interruptTrace(): void;
  undo(): void;
  redo(): void;
}

interface DrawingOptions {
  strokes: readonly Stroke[];
  createId(): string;
  onChange(strokes: readonly Stroke[]): void;
}

/** Counts a blank page after the last one with ink, so that there is always room to write. */
export function countPages(strokes: readonly Stroke[]): number {
  return strokes.reduce((pageCount, stroke) => Math.max(pageCount, stroke.pageIndex + 2), 1);
}

/** The state of one open canvas. A moving pen changes only `activeTrace`. */
export function createDrawingStore({ strokes, createId, onChange }: DrawingOptions): DrawingStore {
  const store = createStore<DrawingState>(() => ({
    history: { strokes, undoStack: [], redoStack: [] },
    visibleStrokes: strokes,
    activeTrace: null,
  }));
  let lastSequence = strokes[strokes.length - 1]?.sequence ?? 0;

  /** Ends the active trace, which leaves no mark unless `history` records it. */
  function setHistory(history: StrokeHistory): void {
    const hasChanged = history !== store.getState().history;
    store.setState({ history, visibleStrokes: history.strokes, activeTrace: null });
    if (hasChanged) onChange(history.strokes);
  }

  function setTrace(trace: PointerTrace, tool: DrawingTool): void {
    const { visibleStrokes } = store.getState();
    const [start, end = start] = trace.points.slice(-2);
    store.setState({ activeTrace: { ...trace, tool } });
    if (tool.kind === 'pen' || !start || !end) return;
    const pageStrokes = visibleStrokes.filter((stroke) => stroke.pageIndex === trace.pageIndex);
    const erasedStrokes = findErasedStrokes(pageStrokes, start, end);
    if (erasedStrokes.length === 0) return;
    store.setState({
      visibleStrokes: applyStrokeEdit(visibleStrokes, { operation: 'remove', strokes: erasedStrokes }),
    });
  }

  function commitTrace(): void {
    const { activeTrace, history, visibleStrokes } = store.getState();
    if (!activeTrace) return;
    const { tool, pageIndex, points } = activeTrace;
    if (tool.kind === 'pen') {
      const stroke = {
        id: createId(),
        sequence: ++lastSequence,
        pageIndex,
        color: tool.color,
        width: tool.width,
        points,
      };
      return setHistory(recordEdit(history, { operation: 'add', strokes: [stroke] }));
    }
    const [erasure] = diffStrokes(history.strokes, visibleStrokes);
    setHistory(erasure ? recordEdit(history, erasure) : history);
  }

  function moveTrace(sample: PointerSample): void {
    const { activeTrace } = store.getState();
    const trace = activeTrace && extendTrace(activeTrace, sample);
    if (trace && trace !== activeTrace) setTrace(trace, activeTrace.tool);
  }

  function interruptTrace(): void {
    const { activeTrace, history } = store.getState();
    if (activeTrace && isDeliberateTrace(activeTrace)) commitTrace();
    else setHistory(history);
  }

  return {
    ...store,
    moveTrace,
    interruptTrace,
    beginTrace(sample, tool) {
      const { activeTrace, history } = store.getState();
      // A palm beside the stylus is ignored, a second finger scrolls, and a stylus replaces the palm before it.
      if (activeTrace?.isStylus) return;
      if (activeTrace && !sample.isStylus) return interruptTrace();
      if (activeTrace) setHistory(history);
      const trace = startTrace(sample, countPages(history.strokes));
      if (trace) setTrace(trace, tool);
    },
    endTrace(sample) {
      if (store.getState().activeTrace?.pointerId !== sample.pointerId) return;
      moveTrace(sample);
      commitTrace();
    },
    undo: () => setHistory(undoEdit(store.getState().history)),
    redo: () => setHistory(redoEdit(store.getState().history)),
  };
}
