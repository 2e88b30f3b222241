export const INK_COLORS = ['ink', 'teal', 'blue', 'red', 'amber'] as const;
export const PEN_WIDTHS = ['fine', 'medium', 'bold'] as const;

/** A name and not a value, so that each theme draws it with enough contrast. */
export type InkColor = (typeof INK_COLORS)[number];
export type PenWidth = (typeof PEN_WIDTHS)[number];

/** `x` and `y` are logical page units. `pressure` is 0 to 1, and absent when the pointer reports none. */
export type StrokePoint = [x: number, y: number, pressure?: number];

export interface Stroke {
  id: string;
  /** The drawing order within the note. */
  sequence: number;
  pageIndex: number;
  color: InkColor;
  width: PenWidth;
  points: StrokePoint[];
}

export interface StrokeEdit {
  operation: 'add' | 'remove';
  strokes: Stroke[];
}

/** The first lines of a note's handwriting, as one SVG path per colour with its origin at the top of the ink. */
export type Thumbnail = { color: InkColor; pathData: string }[];

export type DrawingTool = { kind: 'pen'; color: InkColor; width: PenWidth } | { kind: 'eraser' };
