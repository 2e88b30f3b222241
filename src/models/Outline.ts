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
