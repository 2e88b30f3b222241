import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import type { DictionaryEntry } from '../../src/models/Dictionary';
import type { Dictionary } from './buildDictionary';
import type { WordResolver } from './createWordResolver';
import type { NaveTopic } from './parseNave';

/** The heading's own key, then those of its variants: `PILATE, PONTIUS` is also under `pilate`. */
function listHeadingKeys(heading: string): string[] {
  const [mainHeading = '', variants = ''] = heading.replace(/' S\b/, '').split(/ ?[()]/);
  const parts = [...mainHeading.split(/, | AND /), ...variants.split(', ')];
  return [mainHeading, ...parts].map(toLookupKey).filter((key) => key.length > 1);
}

function findEntries(dictionary: Dictionary, key: string): DictionaryEntry[] {
  return (dictionary.headwordsByKey.get(key) ?? []).flatMap(
    (headword) => dictionary.entries.get(headword) ?? [],
  );
}

/** Of a name and a word with the same spelling, the one that the topic is about. */
function selectEntry(entries: DictionaryEntry[], topic: NaveTopic): DictionaryEntry | undefined {
  const isAboutName = /^(1\.|An?|The|Son|Father|King|Also called) /.test(topic.outline[0]?.text ?? '');
  return entries.find((entry) => (entry.kind === 'name') === isAboutName) ?? entries[0];
}

function findTopicEntries(
  dictionary: Dictionary,
  topic: NaveTopic,
  resolveWord: WordResolver,
): DictionaryEntry[] {
  const [key = '', ...variantKeys] = listHeadingKeys(topic.heading);
  const baseKey = key.includes(' ') ? undefined : resolveWord(key)[0]?.key;
  const ownEntry =
    selectEntry(findEntries(dictionary, key), topic) ??
    (baseKey ? findEntries(dictionary, baseKey)[0] : undefined);
  if (ownEntry?.outline.length === 0) return [ownEntry];

  const isAboutPerson = !/\bOF\b/.test(topic.heading.split(',')[1] ?? '');
  const nameEntries = variantKeys
    .map((variantKey) => findEntries(dictionary, variantKey))
    .flatMap((entries) => (isAboutPerson && entries.length === 1 ? entries : []))
    .filter((entry) => entry.kind === 'name' && entry.outline.length === 0);
  if (nameEntries.length > 0) return nameEntries;
  return topic.outline.length > 0 ? [dictionary.addEntry(key, topic.title, 'topic')] : [];
}

/** Gives each topic's outline to the word or name of its heading, or else to a new entry. */
export function attachNaveTopics(
  dictionary: Dictionary,
  topics: NaveTopic[],
  resolveWord: WordResolver,
): void {
  // Plain headings go first, so that `JOHN` has its entry before `JOHN, MARK` can claim it.
  const countVariants = (topic: NaveTopic): number => listHeadingKeys(topic.heading).length;
  const placements = [...topics]
    .sort((left, right) => countVariants(left) - countVariants(right))
    .map((topic) => {
      const entries = findTopicEntries(dictionary, topic, resolveWord);
      for (const entry of entries) entry.outline = [...entry.outline, ...topic.outline];
      return { topic, entries };
    });

  const headwordsByHeading = new Map(
    placements.map(({ topic, entries }) => [topic.heading, entries[0]?.headword]),
  );
  for (const { topic, entries } of placements) {
    const relatedHeadwords = topic.relatedHeadings.flatMap(
      (heading) => headwordsByHeading.get(heading) ?? [],
    );
    for (const entry of entries) {
      entry.relatedHeadwords = [...new Set([...entry.relatedHeadwords, ...relatedHeadwords])].filter(
        (headword) => headword !== entry.headword,
      );
    }
    // A heading that only says "See …" finds the entries that it names.
    const [key = ''] = listHeadingKeys(topic.heading);
    if (topic.outline.length === 0 && entries.every((entry) => entry.kind === 'name')) {
      for (const headword of relatedHeadwords) dictionary.addEntry(key, headword, 'topic');
    }
  }
}
