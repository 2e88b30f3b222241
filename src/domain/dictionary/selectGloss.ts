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

/** The sense that cites `ref`, or else the first whose part of speech agrees with `wordClass`. */
export function selectGloss(entry: DictionaryEntry, wordClass: WordClass, ref?: VerseRef): string {
  if (entry.kind !== 'word') return entry.summary;
  const citingSense = entry.senses.find((sense) =>
    sense.refs.some(
      (citedRef) => ref && isSameChapter(citedRef, ref) && citedRef.verseStart === ref.verseStart,
    ),
  );
  const agreeingSense = entry.senses.find(
    (sense) => (sense.partOfSpeech === 'verb') === (wordClass === 'verb'),
  );
  return (citingSense ?? agreeingSense)?.text ?? entry.summary;
}
