import type { Rendering } from '../../src/models/Lexicon';
import glossCorrections from './corrections/glosses.json';
import type { WordResolver } from './createWordResolver';
import type { StrongsEntry } from './parseStrongs';

const GLOSS_CORRECTIONS = new Map<string, string>(Object.entries(glossCorrections));
/** A second rendering must be at least this frequent, relative to the first. */
const MIN_SECOND_RENDERING_RATIO = 0.25;
const MAX_PHRASE_WORD_COUNT = 3;
/** Senses of a verb must make up this share of a word's senses: "well" and "man" are verbs only rarely. */
const MIN_VERB_SENSE_SHARE = 0.25;
const QUALIFIER_PATTERN = /^(?:that is|by \w+|\w+(?:ate|ive|al|ete|act|ab)ly), /;

/** The definition's first equivalent when it is short, passing over the etymology that follows "properly". */
function findDefinitionPhrase(entry: StrongsEntry): string | undefined {
  const [firstPhrase = ''] = entry.definition
    .toLowerCase()
    .replace(/ ?\((?:[^()]|\([^()]*\))*\)|[“”.]/g, '')
    .replace(/^properly,.*?(?:that is,|;)/, '')
    .trim()
    .replace(QUALIFIER_PATTERN, '')
    .split(/[,;:]/);
  if (firstPhrase.startsWith('to ') !== (entry.wordClass === 'verb')) return undefined;
  const phrase = firstPhrase.replace(/^(?:an?|the|to) /, '');
  const isShort = /^[a-z][a-z -]+$/.test(phrase) && phrase.split(' ').length <= MAX_PHRASE_WORD_COUNT;
  return isShort &&
    !/\b(?:or|hence|something|as|used|that|etc|properly|case|adverb|particle)\b|\b(?:of|for)$/.test(phrase)
    ? phrase
    : undefined;
}

function isVerb(text: string, resolveWord: WordResolver): boolean {
  const senses = resolveWord(text)[0]?.senses ?? [];
  const verbSenseCount = senses.filter((sense) => sense.partOfSpeech === 'verb' && !sense.isMarginal).length;
  return (
    verbSenseCount > 0 &&
    verbSenseCount >= senses.filter((sense) => !sense.isMarginal).length * MIN_VERB_SENSE_SHARE
  );
}

/** At most two plain equivalents: the KJV's usual translation, then its next or the definition's first. */
export function createGloss(entry: StrongsEntry, renderings: Rendering[], resolveWord: WordResolver): string {
  const correction = GLOSS_CORRECTIONS.get(entry.strongId);
  if (correction) return correction;

  const [firstUsage = ''] = entry.kjvUsage.replace(/ ?\(.*?\)/g, '').split(/[,.]/);
  const fallback = renderings[0]?.text ?? (firstUsage.trim() || entry.translit);
  if (entry.wordClass === 'name') return fallback;

  const isVerbEntry = entry.wordClass === 'verb';
  const minCount = Math.max((renderings[0]?.count ?? 0) * MIN_SECOND_RENDERING_RATIO, 2);
  const [primary, ...candidates] = [
    ...renderings
      .filter(
        ({ text, count }, index) =>
          (index === 0 || count >= minCount) && (!isVerbEntry || isVerb(text, resolveWord)),
      )
      .map(({ text }) => text),
    findDefinitionPhrase(entry),
  ].filter((text) => text !== undefined);
  if (primary === undefined) return fallback;
  const secondary = candidates.find((text) => !text.includes(primary.toLowerCase().slice(0, 4)));
  return [primary, ...(secondary ? [secondary] : [])]
    .map((text) => (isVerbEntry ? `to ${text}` : text))
    .join(', ');
}
