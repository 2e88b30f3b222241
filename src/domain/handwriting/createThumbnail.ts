import type { InkColor, Stroke, StrokePoint, Thumbnail } from '../../models/Handwriting';
import { getBounds } from './getBounds';

/** In logical page units. The width is the page's. */
export const THUMBNAIL_HEIGHT = 270;

/** Bounds the size of a list row's data, whatever the page holds. */
const MAX_STROKE_COUNT = 300;
const MIN_POINT_SPACING = 5;
const TOP_PADDING = 30;

function createPolyline(points: readonly StrokePoint[], originY: number): string {
  const vertices: StrokePoint[] = [];
  for (const [index, [x, y]] of points.entries()) {
    const previous = vertices[vertices.length - 1];
    const isDistinct = !previous || Math.hypot(x - previous[0], y - previous[1]) >= MIN_POINT_SPACING;
    if (isDistinct || index === points.length - 1) vertices.push([x, y]);
  }
  const coordinates = vertices.map(([x, y]) => `${Math.round(x)} ${Math.round(y - originY)}`);
  // The short last segment gives a dot a length, without which a phone draws no round cap.
  return `M${coordinates.join(' ')}h0.1`;
}

/** `strokes` are those of one page. */
export function createThumbnail(strokes: readonly Stroke[]): Thumbnail {
  const originY =
    strokes.reduce((top, stroke) => Math.min(top, getBounds(stroke.points).top), Infinity) - TOP_PADDING;
  const visibleStrokes = strokes.filter(
    (stroke) => getBounds(stroke.points).top < originY + THUMBNAIL_HEIGHT - TOP_PADDING,
  );
  const pathsByColor = new Map<InkColor, string>();
  for (const { color, points } of visibleStrokes.slice(0, MAX_STROKE_COUNT)) {
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + createPolyline(points, originY));
  }
  return Array.from(pathsByColor, ([color, pathData]) => ({ color, pathData }));
}
