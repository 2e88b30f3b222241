import type { VerseRef } from '../VerseRef';

export type BibleRoutes = {
  /** `sourceNoteId` is the note that the reader was opened from. */
  Reader: { refs: VerseRef[]; sourceNoteId?: string };
  BibleSearch: { query?: string; book?: number } | undefined;
  Highlights: undefined;
};
