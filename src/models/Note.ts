import type { CalendarDate, Timestamp } from './dates';
import type { Stroke, Thumbnail } from './Handwriting';
import type { VerseRef } from './VerseRef';

export type NoteKind = 'typed' | 'handwritten';

/** The fields that the editor changes. An optional text field is the empty string when unset. */
export interface NoteContent {
  kind: NoteKind;
  title: string;
  speaker: string;
  church: string;
  date: CalendarDate;
  body: string;
  /** The passages that the user entered. */
  refs: VerseRef[];
  themes: string[];
  folderId: string | null;
  lessonText: string;
}

export interface Note extends NoteContent {
  id: string;
  /** `refs`, or the body's first reference when `refs` is empty. */
  passages: VerseRef[];
  seriesId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** What a list row needs of a saved note, or of a draft that was never saved. */
export interface NoteSummary extends Pick<Note, 'id' | 'kind' | 'title' | 'speaker' | 'date' | 'themes'> {
  excerpt: string;
  passages: VerseRef[];
  hasDraft: boolean;
  /** Only in the note list, for a handwritten note. */
  thumbnail?: Thumbnail;
}

/** What the editor opens. Both contents are null for a new note. */
export interface EditableNote {
  savedContent: NoteContent | null;
  draftContent: NoteContent | null;
  savedStrokes: Stroke[];
  /** `savedStrokes` when there is no draft. */
  draftStrokes: Stroke[];
}

/** Values from the latest notes, most recent first, offered in the editor. */
export interface RecentNoteValues {
  speakers: string[];
  churches: string[];
  themes: string[];
  passages: string[];
}

export interface TrashedNote extends Pick<Note, 'id' | 'title' | 'passages'> {
  deletedAt: Timestamp;
}
