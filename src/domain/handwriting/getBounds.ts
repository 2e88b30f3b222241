import type { StrokePoint } from '../../models/Handwriting';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const boundsCache = new WeakMap<readonly StrokePoint[], Bounds>();

/** Cached by array identity, so `points` must not change afterwards. */
export function getBounds(points: readonly StrokePoint[]): Bounds {
  const cachedBounds = boundsCache.get(points);
  if (cachedBounds) return cachedBounds;
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  boundsCache.set(points, bounds);
  return bounds;
}
