import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import type { DictionaryEntry, DictionaryEntryKind } from '../../src/models/Dictionary';
import type { LexiconEntry } from '../../src/models/Lexicon';
import { attachNaveTopics } from './attachNaveTopics';
import type { KjvWord } from './collectKjvWords';
import type { WordResolver } from './createWordResolver';
import nameCorrections from './corrections/names.json';
import type { NaveTopic } from './parseNave';
import { rankSenses } from './rankSenses';

export interface Dictionary {
  entries: Map<string, DictionaryEntry>;
  /** The headwords that a lookup key finds, most likely first. */
  headwordsByKey: Map<string, string[]>;
  addEntry(key: string, headword: string, kind: DictionaryEntryKind): DictionaryEntry;
}

const NAME_CORRECTIONS = new Map<string, string>(Object.entries(nameCorrections));
const MAX_STRONG_ID_COUNT = 4;
/** Nave's first line describes a name ("A city of Benjamin") or merely opens its outline ("Lineage of"). */
const DESCRIPTION_PATTERN =
  /^(An?|The|One|Son|Daughter|Father|Mother|Wife|Brother|Sister|King|Queen|Prince|Chief|Captain|Grand\w+|Descendants?|Roman|Ancestor|Eldest|Youngest|Husband) (?!.*\b(of|by|to|at|in|from|with)$)(?!of,)/;

function createDictionary(): Dictionary {
  const entries = new Map<string, DictionaryEntry>();
  const headwordsByKey = new Map<string, string[]>();
  return {
    entries,
    headwordsByKey,
    addEntry(key, headword, kind) {
      const emptyEntry = {
        headword,
        kind,
        summary: '',
        senses: [],
        outline: [],
        relatedHeadwords: [],
        strongIds: [],
      };
      const entry = entries.get(headword) ?? emptyEntry;
      entries.set(headword, entry);
      headwordsByKey.set(key, [...new Set([...(headwordsByKey.get(key) ?? []), headword])]);
      return entry;
    },
  };
}

function groupByRendering(lexicon: LexiconEntry[]): Map<string, LexiconEntry[]> {
  const usages = lexicon
    .flatMap((entry) => entry.renderings.map(({ text, count }) => ({ entry, key: toLookupKey(text), count })))
    .sort((left, right) => right.count - left.count);
  const groups = new Map<string, LexiconEntry[]>();
  for (const { entry, key } of usages) groups.set(key, [...new Set([...(groups.get(key) ?? []), entry])]);
  return groups;
}

/** Strong's definition without its own spelling of the name: "Aharon, the brother of Moses." */
function describeName(original: LexiconEntry | undefined): string | undefined {
  return original?.definition.replace(
    /^\p{Lu}[^,;(]*(?:\([^)]*\))?[,;] (?=an?\b|the\b)(.)/u,
    (_, letter: string) => letter.toUpperCase(),
  );
}

function summarizeEntry(entry: DictionaryEntry, original: LexiconEntry | undefined): string {
  const openingLines = entry.outline.slice(0, entry.outline[0]?.text.startsWith('Also called') ? 2 : 1);
  const firstLine = openingLines.at(-1)?.text.replace(/^1\. |\.$/g, '') ?? '';
  const isShared = entry.outline.some((line) => line.text.startsWith('2. '));
  const description = DESCRIPTION_PATTERN.test(firstLine)
    ? `${firstLine}${isShared ? ' (one of several of this name)' : ''}.`
    : undefined;
  if (entry.kind === 'word') return entry.senses[0]?.text ?? '';
  if (entry.kind === 'topic') return description ?? 'Passages on this subject.';
  return (
    NAME_CORRECTIONS.get(entry.headword) ??
    description ??
    entry.senses[0]?.text ??
    describeName(original) ??
    'Passages with this name.'
  );
}

/** An entry for every KJV word that a source explains, and for each of Nave's topics. */
export function buildDictionary(
  kjvWords: Map<string, KjvWord>,
  resolveWord: WordResolver,
  naveTopics: NaveTopic[],
  lexicon: LexiconEntry[],
): Dictionary {
  const dictionary = createDictionary();
  const originalsByKey = groupByRendering(lexicon);
  const listOriginals = (key: string, isName: boolean): LexiconEntry[] =>
    (originalsByKey.get(key) ?? []).filter((entry) => (entry.wordClass === 'name') === isName);

  for (const [key, { lowerCaseCount, capitalizedSpelling, innerCapitalCount }] of kjvWords) {
    const hasOriginalName = listOriginals(key, true).some(
      (entry) => toLookupKey(entry.renderings[0]?.text ?? '') === key,
    );
    const words = resolveWord(key);
    const isName =
      lowerCaseCount === 0
        ? hasOriginalName ||
          (innerCapitalCount > 0 && listOriginals(key, true).length > 0) ||
          words.length === 0
        : hasOriginalName && innerCapitalCount > 0;
    if (lowerCaseCount > 0 || !isName) {
      for (const word of words) {
        const entry = dictionary.addEntry(key, word.headword, 'word');
        if (entry.senses.length === 0) entry.senses = rankSenses(word, listOriginals(word.key, false));
        dictionary.addEntry(word.key, word.headword, 'word');
      }
    }
    if (isName && capitalizedSpelling) {
      // Webster's sense of a name is kept only where it is about the name: "Job" is also a jab.
      const senses = lowerCaseCount === 0 && words[0]?.key === key.replace(/s$/, '') ? words[0].senses : [];
      const entry = dictionary.addEntry(key, capitalizedSpelling, 'name');
      if (entry.kind === 'name')
        entry.senses = senses.filter((sense) => sense.isBiblical && sense.partOfSpeech === 'noun');
    }
  }
  attachNaveTopics(dictionary, naveTopics, resolveWord);

  for (const entry of dictionary.entries.values()) {
    const originals = listOriginals(toLookupKey(entry.headword), entry.kind === 'name');
    entry.strongIds = originals.slice(0, MAX_STRONG_ID_COUNT).map((original) => original.strongId);
    entry.summary = summarizeEntry(entry, originals[0]);
    if (entry.senses.length + entry.outline.length + originals.length === 0)
      dictionary.entries.delete(entry.headword);
  }
  for (const entry of dictionary.entries.values()) {
    entry.relatedHeadwords = entry.relatedHeadwords.filter((headword) => dictionary.entries.has(headword));
  }
  return dictionary;
}
