import type { VerseRef } from './VerseRef';

/** A Strong's number without padding: `G26`, `H7225`. */
export type StrongId = string;

export type OriginalLanguage = 'Greek' | 'Hebrew' | 'Aramaic';

export type WordClass = 'verb' | 'name' | 'other';

export interface WordSummary {
  strongId: StrongId;
  language: OriginalLanguage;
  lemma: string;
  translit: string;
  pronunciation: string;
  /** One or two plain English equivalents: `to wait, to expect`. */
  gloss: string;
}

/** An English word that translates a lexicon entry in the KJV. */
export interface Rendering {
  text: string;
  count: number;
}

export interface LexiconEntry extends WordSummary {
  wordClass: WordClass;
  /** Empty when Strong's gives none. */
  derivation: string;
  definition: string;
  /** The entries that `derivation` names. */
  rootIds: StrongId[];
  /** Most frequent first. */
  renderings: Rendering[];
  verseCount: number;
}

/** KJV text and the original word that it translates. */
export interface TaggedPhrase {
  strongId: StrongId;
  phrase: string;
}

export interface TaggedVerse {
  ref: VerseRef;
  phrases: TaggedPhrase[];
}

export interface VerseWord {
  phrase: string;
  entry: LexiconEntry;
}
