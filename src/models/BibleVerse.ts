import type { BibleVersion } from './BibleVersion';
import type { VerseRef } from './VerseRef';

export type VerseStyle =
  /** A word that the KJV's translators supplied, printed in italics. */
  | 'added'
  /** LORD, printed in small capitals. */
  | 'divineName'
  | 'wordsOfJesus'
  /** A search match. */
  | 'match';

/** Spans of different styles may overlap. */
export interface VerseSpan {
  style: VerseStyle;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/** A Psalm title, an acrostic letter or a speaker label, printed before the character at `index`. */
export interface VerseHeading {
  kind: 'title' | 'acrostic' | 'speaker';
  index: number;
  text: string;
}

export interface BibleVerse {
  version: BibleVersion;
  book: number;
  chapter: number;
  verse: number;
  /** Free of markup. Empty when `version` omits the verse. */
  text: string;
  spans: VerseSpan[];
  headings: VerseHeading[];
  startsParagraph: boolean;
}

/** An inclusive range of book numbers. */
export interface BookRange {
  firstBook: number;
  lastBook: number;
}

export type VerseMatch = Pick<BibleVerse, 'version' | 'book' | 'chapter' | 'verse' | 'text' | 'spans'>;

export interface CountedMatches {
  matchCount: number;
  results: VerseMatch[];
}

export type StyledText = Pick<BibleVerse, 'text' | 'spans'>;

/** Verses joined into one paragraph. `text` is empty when `version` omits all of them. */
export interface Passage extends StyledText {
  version: BibleVersion;
  refs: VerseRef[];
  /** `John 3:16` */
  reference: string;
  /** `John 3:16 · KJV` */
  label: string;
}
