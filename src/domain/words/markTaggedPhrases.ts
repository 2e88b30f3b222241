import type { BibleVerse, VerseSpan } from '../../models/BibleVerse';
import type { StrongId, TaggedPhrase } from '../../models/Lexicon';

const LETTER_PATTERN = /\p{L}/u;

/**
 * The next occurrence of `phrase` that is not part of an untagged word, or -1. A word may be split between
 * two phrases ("can" and "not"), so `phrase` may continue the previous one, and `nextPhrase` may continue it.
 */
function findPhrase(text: string, fromIndex: number, phrase: string, nextPhrase: string | undefined): number {
  for (let index = text.indexOf(phrase, fromIndex); index !== -1; index = text.indexOf(phrase, index + 1)) {
    const endIndex = index + phrase.length;
    const hasCleanStart = index === fromIndex || !LETTER_PATTERN.test(text.charAt(index - 1));
    const hasCleanEnd =
      !LETTER_PATTERN.test(text.charAt(endIndex)) ||
      (nextPhrase !== undefined && text.startsWith(nextPhrase, endIndex));
    if (hasCleanStart && hasCleanEnd) return index;
  }
  return -1;
}

/** Adds a `match` span for each phrase that translates `strongId`. `phrases` are all of the verse's, in order. */
export function markTaggedPhrases(
  verse: BibleVerse,
  phrases: readonly TaggedPhrase[],
  strongId: StrongId,
): BibleVerse {
  const spans: VerseSpan[] = [...verse.spans];
  let endIndex = 0;
  for (const [index, taggedPhrase] of phrases.entries()) {
    const startIndex = findPhrase(verse.text, endIndex, taggedPhrase.phrase, phrases[index + 1]?.phrase);
    if (startIndex === -1) continue;
    endIndex = startIndex + taggedPhrase.phrase.length;
    if (taggedPhrase.strongId === strongId) spans.push({ style: 'match', startIndex, endIndex });
  }
  return { ...verse, spans };
}
