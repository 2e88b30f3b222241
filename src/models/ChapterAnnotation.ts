import type { CalendarDate } from './dates';
import type { VerseRef } from './VerseRef';

export type AnnotationKind = 'note' | 'prayer';

/** A note or a prayer that cites a chapter. */
export interface ChapterAnnotation {
  kind: AnnotationKind;
  id: string;
  title: string;
  excerpt: string;
  date: CalendarDate;
  /** The cited verses of this chapter only. */
  refs: VerseRef[];
}

export interface AnnotationCount {
  count: number;
  /** The first verse of each reference. A whole-chapter reference marks none. */
  markedVerses: number[];
}

export type ChapterAnnotationSummary = Record<AnnotationKind, AnnotationCount>;
