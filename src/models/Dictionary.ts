import type { StrongId } from './Lexicon';
import type { VerseRef } from './VerseRef';

/** `word` has senses; `name` is a person, place or people; `topic` has an outline only. */
export type DictionaryEntryKind = 'word' | 'name' | 'topic';

export interface DictionarySense {
  /** `noun`, `verb` and so on; empty when Webster's gives none. */
  partOfSpeech: string;
  text: string;
  /** The verses that Webster's cites for this sense. */
  refs: VerseRef[];
}

/** A line of Nave's outline. */
export interface OutlineLine {
  text: string;
  isNested: boolean;
  refs: VerseRef[];
}

export interface DictionarySummary {
  /** Unique and case-sensitive: `Lot` is the man, `lot` the word. */
  headword: string;
  kind: DictionaryEntryKind;
  summary: string;
}

export interface DictionaryEntry extends DictionarySummary {
  /** The KJV's usual sense first, then its others, then those of general English. */
  senses: DictionarySense[];
  outline: OutlineLine[];
  relatedHeadwords: string[];
  /** The original words that the KJV most often translates with this headword. */
  strongIds: StrongId[];
}

export interface DictionaryMatch extends DictionarySummary {
  /** The query is this headword or a form of it, not merely its beginning. */
  isExact: boolean;
}
