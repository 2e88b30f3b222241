import type { DictionaryEntry, DictionarySummary } from '../../models/Dictionary';
import type { WordClass } from '../../models/Lexicon';
import type { VerseRef } from '../../models/VerseRef';
import { isSameChapter } from '../references/verseRefs';

/** Of the entries for one spelling, the one that an original word of `wordClass` means: "Lot" or "lot". */
export function selectHeadword(
  matches: readonly DictionarySummary[],
  wordClass: WordClass,
): string | undefined {
  return (matches.find((match) => (match.kind === 'name') === (wordClass === 'name')) ?? matches[0])
    ?.headword;
}

/** An English word where it translates an original word of `wordClass`. */
export interface WordInContext {
  word: string;
  wordClass: WordClass;
  verseRef?: VerseRef;
}

/** The original's class decides only between noun and verb: an English adjective often translates a verb. */
function inferPartOfSpeech(entry: DictionaryEntry, { word, wordClass }: WordInContext): string | undefined {
  const usualPartOfSpeech = entry.senses[0]?.partOfSpeech;
  if (usualPartOfSpeech !== 'noun' && usualPartOfSpeech !== 'verb') return usualPartOfSpeech;
  const isVerbForm = /(eth|est|ed|ing)$/.test(word) && word.toLowerCase() !== entry.headword;
  return isVerbForm || wordClass === 'verb' ? 'verb' : 'noun';
}

/** The sense that cites the verse, or else the first with the word's part of speech. */
export function selectGloss(entry: DictionaryEntry, context: WordInContext): string {
  if (entry.kind !== 'word') return entry.summary;
  const { verseRef } = context;
  const citingSense = entry.senses.find((sense) =>
    sense.refs.some(
      (ref) => verseRef && isSameChapter(ref, verseRef) && ref.verseStart === verseRef.verseStart,
    ),
  );
  const partOfSpeech = inferPartOfSpeech(entry, context);
  return (
    (citingSense ?? entry.senses.find((sense) => sense.partOfSpeech === partOfSpeech))?.text ?? entry.summary
  );
}
