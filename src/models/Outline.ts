import type { NoteContent } from './Note';

/** A note read from an import file. */
export type Outline = Pick<NoteContent, 'title' | 'date' | 'speaker' | 'refs' | 'themes' | 'body'>;

export interface OutlineError {
  /** Starts at 1. */
  lineNumber: number;
  /** Shown to the user. */
  message: string;
}

export type OutlineFileResult = { ok: true; outlines: Outline[] } | { ok: false; errors: OutlineError[] };

export interface ImportCandidate {
  outline: Outline;
  /** Where a note with the same title and date already is: in the journal, or earlier in the file. */
  repeats: 'journal' | 'file' | null;
}

export interface ImportPreview {
  fileName: string;
  candidates: ImportCandidate[];
  ignoredKeys: string[];
}

export type PickedOutlineFile =
  ({ ok: true } & ImportPreview) | { ok: false; fileName: string; errors: OutlineError[] };
