import type { NoteKind } from '../Note';
import type { VerseRef } from '../VerseRef';

export type NoteRoutes = {
  NoteEditor:
    | {
        /** Absent for a new note, which `kind`, `refs` and `folderId` then prefill. */
        noteId?: string;
        kind?: NoteKind;
        refs?: VerseRef[];
        folderId?: string;
        /** Verses that the reader sends back, to be quoted at the caret. */
        insertedRefs?: VerseRef[];
      }
    | undefined;
  /** `isJustSaved` makes the screen offer the series and folder suggestions. */
  NoteDetail: { noteId: string; isJustSaved?: boolean };
  SeriesList: undefined;
  SeriesNotePicker: { seriesId: string };
  SeriesDetail: { seriesId: string };
  DeletedItems: undefined;
};
