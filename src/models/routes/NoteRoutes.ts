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
  NoteDetail: { noteId: string };
  SeriesDetail: { seriesId: string };
  DeletedItems: undefined;
};
