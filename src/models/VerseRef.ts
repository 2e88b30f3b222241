/** A verse or a verse range within one chapter. A whole chapter is verses 1 to its last. */
export interface VerseRef {
  /** 1 (Genesis) to 66 (Revelation). */
  book: number;
  chapter: number;
  verseStart: number;
  /** Absent for a single verse. */
  verseEnd?: number;
}

export type ChapterRef = Pick<VerseRef, 'book' | 'chapter'>;

export interface ReferenceMatch {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  refs: VerseRef[];
}
