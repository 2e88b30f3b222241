import type { BibleVerse, VerseSpan } from '../../models/BibleVerse';
import type { StrongId, TaggedPhrase } from '../../models/Lexicon';

const LETTER_PATTERN = /\p{L}/u;

/** The next occurrence of `phrase` that starts a word, or that continues the previous phrase ("can|not"). */
function findPhrase(text: string, phrase: string, fromIndex: number): number {
  let index = text.indexOf(phrase, fromIndex);
  while (index > fromIndex && LETTER_PATTERN.test(text.charAt(index - 1)))
    index = text.indexOf(phrase, index + 1);
  return index;
}

/** Adds a `match` span for each phrase that translates `strongId`. `phrases` are all of the verse's, in order. */
export function markTaggedPhrases(
  verse: BibleVerse,
  phrases: readonly TaggedPhrase[],
  strongId: StrongId,
): BibleVerse {
  const spans: VerseSpan[] = [...verse.spans];
  let endIndex = 0;
  for (const taggedPhrase of phrases) {
    const startIndex = findPhrase(verse.text, taggedPhrase.phrase, endIndex);
    if (startIndex === -1) continue;
    endIndex = startIndex + taggedPhrase.phrase.length;
    if (taggedPhrase.strongId === strongId) spans.push({ style: 'match', startIndex, endIndex });
  }
  return { ...verse, spans };
}
