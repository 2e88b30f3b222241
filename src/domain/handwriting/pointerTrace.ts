import type { StrokePoint } from '../../models/Handwriting';
import { getBounds } from './getBounds';
import { PAGE_HEIGHT, PAGE_PITCH, PAGE_WIDTH } from './pageGeometry';

/** `x` and `y` are logical units from the top left corner of the first page. */
export interface PointerSample {
  pointerId: number;
  isStylus: boolean;
  x: number;
  y: number;
  /** `null` when the pointer reports none. */
  pressure: number | null;
}

/** The path of one pointer since it went down, on the page where it did. */
export interface PointerTrace {
  pointerId: number;
  isStylus: boolean;
  pageIndex: number;
  points: StrokePoint[];
}

const MIN_POINT_SPACING = 1;
/** A finger that has covered less than this when a second one lands is starting a two-finger scroll. */
const MIN_DELIBERATE_EXTENT = 100;

function roundWithin(value: number, max: number, precision: number): number {
  return Math.round(Math.min(max, Math.max(0, value)) * precision) / precision;
}

function toStrokePoint({ x, y, pressure }: PointerSample, pageIndex: number): StrokePoint {
  const pageX = roundWithin(x, PAGE_WIDTH, 10);
  const pageY = roundWithin(y - pageIndex * PAGE_PITCH, PAGE_HEIGHT, 10);
  // A stylus without a pressure sensor reports 0 or NaN.
  return pressure && pressure > 0 ? [pageX, pageY, roundWithin(pressure, 1, 100)] : [pageX, pageY];
}

/** `null` when the pointer is outside every page. */
export function startTrace(sample: PointerSample, pageCount: number): PointerTrace | null {
  const { pointerId, isStylus, x, y } = sample;
  const pageIndex = Math.floor(y / PAGE_PITCH);
  const isOnPage =
    x >= 0 && x <= PAGE_WIDTH && y >= 0 && pageIndex < pageCount && y % PAGE_PITCH <= PAGE_HEIGHT;
  return isOnPage ? { pointerId, isStylus, pageIndex, points: [toStrokePoint(sample, pageIndex)] } : null;
}

/** Returns `trace` itself for a sample of another pointer, such as a palm, or one that has hardly moved. */
export function extendTrace(trace: PointerTrace, sample: PointerSample): PointerTrace {
  const point = toStrokePoint(sample, trace.pageIndex);
  const [lastX, lastY] = trace.points[trace.points.length - 1] ?? point;
  const hasMoved = Math.hypot(point[0] - lastX, point[1] - lastY) >= MIN_POINT_SPACING;
  return sample.pointerId === trace.pointerId && hasMoved
    ? { ...trace, points: [...trace.points, point] }
    : trace;
}

/** Whether to keep a trace that a second finger or the system interrupted. */
export function isDeliberateTrace({ isStylus, points }: PointerTrace): boolean {
  const { left, top, right, bottom } = getBounds(points);
  return isStylus || Math.max(right - left, bottom - top) >= MIN_DELIBERATE_EXTENT;
}
