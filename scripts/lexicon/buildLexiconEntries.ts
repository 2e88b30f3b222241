import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import { findKeyWord, isFunctionWord, splitPhrase } from '../../src/domain/words/findKeyWord';
import type { LexiconEntry, Rendering, StrongId, TaggedPhrase } from '../../src/models/Lexicon';
import { createGloss } from './createGloss';
import type { WordResolver } from './createWordResolver';
import type { StrongsEntry } from './parseStrongs';

const MAX_RENDERING_COUNT = 6;
const USAGE_PREFIX_LENGTH = 3;

/** The base form of the word that carries `phrase`, in the KJV's spelling where the phrase has it. */
function toRenderingText(phrase: string, entry: StrongsEntry, resolveWord: WordResolver): string | null {
  const word = findKeyWord(phrase)?.replace(/’s$/, '').replace(/–/g, '-');
  if (!word)
    return entry.wordClass === 'name'
      ? null
      : (splitPhrase(phrase)
          .at(-1)
          ?.replace(/^\w{2,}/, (text) => text.toLowerCase()) ?? null);
  if (entry.wordClass === 'name' || /^(God|LORD|GOD|Lord|Gentiles?)$/.test(word)) return word;
  const key = toLookupKey(word);
  return resolveWord(key)[0]?.headword ?? word.toLowerCase();
}

function listRenderings(entry: StrongsEntry, phrases: string[], resolveWord: WordResolver): Rendering[] {
  const counts = new Map<string, number>();
  const phraseCounts = new Map<string, number>();
  for (const phrase of phrases) phraseCounts.set(phrase, (phraseCounts.get(phrase) ?? 0) + 1);
  for (const [phrase, count] of phraseCounts) {
    const text = toRenderingText(phrase, entry, resolveWord);
    if (text) counts.set(text, (counts.get(text) ?? 0) + count);
  }
  // A tag often sits on a neighbouring word ("mount up" is tagged on "up"), so Strong's own list vets each rendering.
  const usageKey = toLookupKey(entry.kjvUsage);
  const renderings = [...counts]
    .map(([text, count]) => ({ text, count }))
    .filter(
      ({ text }) =>
        entry.wordClass === 'name' || usageKey.includes(toLookupKey(text).slice(0, USAGE_PREFIX_LENGTH)),
    )
    .filter(
      ({ text }) =>
        entry.wordClass !== 'verb' || !/^(up|down|out|forth|away|off|over|again|back|together)$/.test(text),
    )
    .sort((left, right) => right.count - left.count);
  const contentRenderings = renderings.filter(({ text }) => !isFunctionWord(text));
  const isFunctionEntry = entry.wordClass !== 'verb' && isFunctionWord(renderings[0]?.text ?? '');
  return (isFunctionEntry ? renderings : contentRenderings).slice(0, MAX_RENDERING_COUNT);
}

/** Adds to each of Strong's entries how the KJV translates it. `versePhrases` has an item per verse. */
export function buildLexiconEntries(
  strongsEntries: StrongsEntry[],
  versePhrases: TaggedPhrase[][],
  resolveWord: WordResolver,
): LexiconEntry[] {
  const usages = new Map<StrongId, { phrases: string[]; verseIndexes: Set<number> }>();
  versePhrases.forEach((phrases, verseIndex) => {
    for (const { strongId, phrase } of phrases) {
      const usage = usages.get(strongId) ?? { phrases: [], verseIndexes: new Set() };
      usage.phrases.push(phrase);
      usage.verseIndexes.add(verseIndex);
      usages.set(strongId, usage);
    }
  });
  return strongsEntries.map((entry) => {
    const usage = usages.get(entry.strongId);
    const renderings = listRenderings(entry, usage?.phrases ?? [], resolveWord);
    return {
      ...entry,
      renderings,
      gloss: createGloss(entry, renderings, resolveWord),
      verseCount: usage?.verseIndexes.size ?? 0,
    };
  });
}
