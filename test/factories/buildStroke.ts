import type { Stroke } from '../../src/models/Handwriting';

/** A horizontal line on the first page. */
export function buildStroke(sequence: number, overrides: Partial<Stroke> = {}): Stroke {
  return {
    id: `stroke-${sequence}`,
    sequence,
    pageIndex: 0,
    color: 'ink',
    width: 'medium',
    points: [
      [100, 100],
      [300, 100],
    ],
    ...overrides,
  };
}
