import { listBaseForms, type Inflection } from '../../src/domain/dictionary/listBaseForms';
import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import baseFormCorrections from './corrections/baseForms.json';
import senseCorrections from './corrections/senses.json';
import type { WebsterArticle } from './parseWebster';
import type { WebsterSense } from './parseWebsterSenses';

export interface WebsterWord {
  key: string;
  headword: string;
  senses: WebsterSense[];
}

/** Returns the words that a KJV spelling can be a form of, most likely first. */
export type WordResolver = (key: string) => WebsterWord[];

const BASE_FORM_CORRECTIONS = new Map<string, string>(Object.entries(baseFormCorrections));
const CORRECTED_HEADWORDS = new Map(
  Object.keys(senseCorrections).map((headword) => [toLookupKey(headword), headword]),
);
const GERUND_PATTERN = /^(The act|Act of|The state|A name)\b/;
const MAX_REDIRECT_DEPTH = 3;

const INFLECTED_PARTS_OF_SPEECH: Partial<Record<Inflection, string[]>> = {
  plural: ['noun', 'verb'],
  verb: ['verb'],
  comparative: ['adjective', 'adverb'],
};

function canInflect(word: WebsterWord, inflection: Inflection): boolean {
  const partsOfSpeech = INFLECTED_PARTS_OF_SPEECH[inflection];
  return (
    !partsOfSpeech ||
    word.senses.length === 0 ||
    word.senses.some((sense) => partsOfSpeech.includes(sense.partOfSpeech))
  );
}

export function createWordResolver(getArticles: (key: string) => WebsterArticle[]): WordResolver {
  function getOwnWord(key: string): WebsterWord | null {
    const articles = getArticles(key);
    const senses = articles.flatMap((article) => article.senses);
    const hasOtherEntry = articles.some((article) => article.redirectTo ?? article.inflectionOf);
    const hasEntry = senses.some((sense) => sense.isBiblical || !sense.isMarginal || !hasOtherEntry);
    return hasEntry || CORRECTED_HEADWORDS.has(key)
      ? { key, headword: CORRECTED_HEADWORDS.get(key) ?? key, senses }
      : null;
  }

  function followRedirects(key: string, depth = 0): WebsterWord | null {
    const target = getArticles(key).find((article) => article.redirectTo ?? article.inflectionOf);
    const targetKey = BASE_FORM_CORRECTIONS.get(key) ?? target?.redirectTo ?? target?.inflectionOf;
    return (
      getOwnWord(key) ??
      (targetKey && depth < MAX_REDIRECT_DEPTH ? followRedirects(targetKey, depth + 1) : null)
    );
  }

  function findBaseWord(key: string, inflections?: Inflection[]): WebsterWord | null {
    for (const form of listBaseForms(key)) {
      const word = (inflections?.includes(form.inflection) ?? true) ? followRedirects(form.key) : null;
      if (word && canInflect(word, form.inflection)) return word;
    }
    return null;
  }

  /** The word that `key` is an inflection of although it has an article of its own: "greaves", "spake". */
  function findPreferredWord(key: string): WebsterWord | null {
    const articles = getArticles(key);
    const baseKey =
      BASE_FORM_CORRECTIONS.get(key) ??
      articles.find((article) => article.inflectionOf && !article.isObsolete)?.inflectionOf;
    if (CORRECTED_HEADWORDS.has(key)) return null;
    if (baseKey) return followRedirects(baseKey);
    if (getOwnWord(key)?.senses.some((sense) => sense.isBiblical)) return null;
    if (articles.some((article) => article.isPlural)) return findBaseWord(key, ['plural']);
    const nounSenses = getOwnWord(key)?.senses.filter((sense) => sense.partOfSpeech === 'noun') ?? [];
    const isParticiple =
      /(ed|ing)$/.test(key) && (nounSenses.length === 0 || GERUND_PATTERN.test(nounSenses[0]?.text ?? ''));
    return isParticiple ? findBaseWord(key, ['verb']) : null;
  }

  const wordsByKey = new Map<string, WebsterWord[]>();
  return (key) => {
    const cachedWords = wordsByKey.get(key);
    if (cachedWords) return cachedWords;
    const primaryWord = findPreferredWord(key) ?? followRedirects(key) ?? findBaseWord(key);
    const ownWord = getOwnWord(key);
    const isOwnWordBiblical = ownWord?.senses.some((sense) => sense.isBiblical);
    const inflectedKey = getArticles(key).find(
      (article) => article.inflectionOf && !article.isObsolete,
    )?.inflectionOf;
    const otherWord =
      ownWord?.key === primaryWord?.key
        ? inflectedKey && followRedirects(inflectedKey)
        : isOwnWordBiblical && ownWord;
    const words = primaryWord ? [primaryWord, ...(otherWord ? [otherWord] : [])] : [];
    wordsByKey.set(key, words);
    return words;
  };
}
