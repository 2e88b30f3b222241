import type { Stroke, StrokePoint } from '../../models/Handwriting';
import { getBounds, type Bounds } from './getBounds';
import { PEN_DIAMETERS } from './strokeOutline';

export const ERASER_RADIUS = 18;

function areBoundsWithin(a: Bounds, b: Bounds, distance: number): boolean {
  return Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom) <= distance;
}

function measureDistanceToSegment(
  [x, y]: StrokePoint,
  [startX, startY]: StrokePoint,
  [endX, endY]: StrokePoint,
): number {
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const projection = ((x - startX) * deltaX + (y - startY) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(x - startX - fraction * deltaX, y - startY - fraction * deltaY);
}

function computeCrossProduct(start: StrokePoint, end: StrokePoint, point: StrokePoint): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

function measureSegmentDistance(a: StrokePoint, b: StrokePoint, c: StrokePoint, d: StrokePoint): number {
  const isCrossing =
    computeCrossProduct(a, b, c) * computeCrossProduct(a, b, d) < 0 &&
    computeCrossProduct(c, d, a) * computeCrossProduct(c, d, b) < 0;
  if (isCrossing) return 0;
  return Math.min(
    measureDistanceToSegment(a, c, d),
    measureDistanceToSegment(b, c, d),
    measureDistanceToSegment(c, a, b),
    measureDistanceToSegment(d, a, b),
  );
}

/** The strokes that the eraser touches as it moves from `start` to `end`, however far apart the two samples are. */
export function findErasedStrokes(
  strokes: readonly Stroke[],
  start: StrokePoint,
  end: StrokePoint,
): Stroke[] {
  const eraserBounds = getBounds([start, end]);
  return strokes.filter(({ points, width }) => {
    const maxDistance = ERASER_RADIUS + PEN_DIAMETERS[width] / 2;
    return (
      areBoundsWithin(getBounds(points), eraserBounds, maxDistance) &&
      points.some(
        (point, index) =>
          measureSegmentDistance(point, points[index + 1] ?? point, start, end) <= maxDistance,
      )
    );
  });
}
