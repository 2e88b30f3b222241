import type { LexiconEntry, VerseWord } from '../../models/Lexicon';
import { findKeyWord } from './findKeyWord';

export interface WordChoice {
  id: string;
  /** The English word as the verse has it. */
  label: string;
  entry: LexiconEntry;
  /** An article, pronoun, conjunction or the like. */
  isMinor: boolean;
}

/** One choice per distinct pair of English and original word, in the verse's order. */
export function listWordChoices(words: readonly VerseWord[]): WordChoice[] {
  const choices = new Map<string, WordChoice>();
  for (const { phrase, entry } of words) {
    const keyWord = findKeyWord(phrase);
    const label = keyWord ?? phrase;
    const id = `${entry.strongId} ${label.toLowerCase()}`;
    if (!choices.has(id)) choices.set(id, { id, label, entry, isMinor: keyWord === null });
  }
  return [...choices.values()];
}
