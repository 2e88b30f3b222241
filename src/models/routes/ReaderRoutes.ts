import type { VerseRef } from '../VerseRef';

export type ReaderRoutes = {
  /** `sourceNoteId` is the note that the reader was opened from. */
  Reader: { refs: VerseRef[]; sourceNoteId?: string };
  VerseSearch: { query?: string; book?: number } | undefined;
  Highlights: undefined;
};
