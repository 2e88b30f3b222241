import type { Timestamp } from './dates';
import type { VerseRef } from './VerseRef';

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink', 'purple'] as const;

export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export interface Highlight {
  id: string;
  /** Always a single verse. */
  ref: VerseRef;
  color: HighlightColor;
  createdAt: Timestamp;
}

/** The highlights of one chapter, by verse number. */
export type VerseColors = Readonly<Record<number, HighlightColor | null>>;
