import { collectWordStems } from './collectWordStems';
import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import type { DictionarySense } from '../../src/models/Dictionary';
import type { LexiconEntry } from '../../src/models/Lexicon';
import senseCorrections from './corrections/senses.json';
import type { WebsterWord } from './createWordResolver';
import type { WebsterSense } from './parseWebsterSenses';

/** `partOfSpeech: text` of the KJV's usual sense, where Webster's lacks it or no rule ranks it first. */
const SENSE_CORRECTIONS = new Map<string, string>(Object.entries(senseCorrections));
const MAX_BIBLICAL_SENSE_COUNT = 7;
const MAX_GENERAL_SENSE_COUNT = 5;
const MAX_GENERAL_SENSE_INDEX = 2;
/** In a word that is more frequent than this, a cited sense is usually an exception and not the rule. */
const RARE_WORD_COUNT = 25;

/** How the KJV uses an English word, judged by the original words that it translates. */
interface WordUsage {
  count: number;
  verbShare: number;
  /** For each stem, the share of the word's occurrences whose original has that stem in its definition. */
  stemShares: Map<string, number>;
}

function measureUsage(key: string, originals: LexiconEntry[]): WordUsage {
  const counts = originals.map(
    (entry) => entry.renderings.find(({ text }) => toLookupKey(text) === key)?.count ?? 0,
  );
  const usage = {
    count: counts.reduce((sum, count) => sum + count, 0),
    verbShare: 0,
    stemShares: new Map<string, number>(),
  };
  originals.forEach((entry, index) => {
    const share = (counts[index] ?? 0) / usage.count;
    if (entry.wordClass === 'verb') usage.verbShare += share;
    for (const stem of collectWordStems(`${entry.definition} ${entry.gloss}`)) {
      usage.stemShares.set(stem, (usage.stemShares.get(stem) ?? 0) + share);
    }
  });
  for (const stem of collectWordStems(key)) usage.stemShares.delete(stem);
  return usage;
}

function scoreSense(sense: WebsterSense, usage: WordUsage): number {
  const overlap = [...collectWordStems(sense.text)].reduce(
    (sum, stem) => sum + (usage.stemShares.get(stem) ?? 0),
    0,
  );
  const classShare = sense.partOfSpeech === 'verb' ? usage.verbShare : 1 - usage.verbShare;
  const isRareWord = usage.count <= RARE_WORD_COUNT;
  return (
    (sense.index === 0 ? 2.6 : 0.8 / sense.index) +
    1.4 * Math.log10(sense.articleLength + 1) +
    (usage.count > 0 ? 1.8 * classShare : 0) +
    1.5 * Math.min(overlap, 1.5) +
    (sense.refs.length > 0 ? (isRareWord ? 3 : 1) : 0) +
    (sense.isTheological ? 1.5 : 0) -
    (sense.isMarginal && !sense.isBiblical ? 3 : 0)
  );
}

/** The KJV's usual sense, then the others that cite Scripture, then a few of general English. */
export function rankSenses(word: WebsterWord, originals: LexiconEntry[]): DictionarySense[] {
  const usage = measureUsage(word.key, originals);
  const rankedSenses = word.senses
    .map((sense) => ({ sense, score: scoreSense(sense, usage) }))
    .sort((left, right) => right.score - left.score)
    .map(({ sense }) => sense);
  const [partOfSpeech = '', text] = SENSE_CORRECTIONS.get(word.headword)?.split(/: (.*)/) ?? [];
  const firstSenses = text ? [{ partOfSpeech, text, refs: [] }] : rankedSenses.splice(0, 1);
  const generalSenses = rankedSenses.filter(
    (sense) => !sense.isBiblical && !sense.isMarginal && sense.index <= MAX_GENERAL_SENSE_INDEX,
  );
  return [
    ...firstSenses,
    ...rankedSenses.filter((sense) => sense.isBiblical).slice(0, MAX_BIBLICAL_SENSE_COUNT),
    ...generalSenses.slice(0, MAX_GENERAL_SENSE_COUNT),
  ];
}
