import { createDictionaryRepository } from '../src/database/lexicon/createDictionaryRepository';
import { isValidVerseRef } from '../src/domain/references/verseRefs';
import type { DictionaryEntry } from '../src/models/Dictionary';
import { openAssetDatabase } from '../test/createTestDatabase';
import { hasDatedTerm } from './lexicon/hasDatedTerm';
import { measureCoverage } from './lexicon/measureCoverage';

const database = openAssetDatabase('lexicon.db');
const dictionary = createDictionaryRepository(database);

describe('the lexicon', () => {
  it('has 5,523 Greek and 8,674 Hebrew entries', async () => {
    expect(
      await database.getAll(
        'SELECT substr(strong_id, 1, 1) AS prefix, count(*) AS count FROM lexicon GROUP BY 1',
      ),
    ).toEqual([
      { prefix: 'G', count: 5523 },
      { prefix: 'H', count: 8674 },
    ]);
  });

  it('has a lemma, transliteration, pronunciation, gloss and definition in every entry', async () => {
    expect(
      await database.getAll(
        "SELECT strong_id FROM lexicon WHERE '' IN (lemma, translit, pronunciation, gloss, definition)",
      ),
    ).toEqual([]);
  });

  it('has only NFC text without source notation', async () => {
    const rows = await database.getAll<{ text: string }>(
      "SELECT lemma || ' ' || translit || ' ' || gloss || ' ' || derivation || ' ' || definition AS text FROM lexicon",
    );

    expect(
      rows.filter(({ text }) => /[<>{}]|\[idiom\]|:--/.test(text) || text !== text.normalize('NFC')),
    ).toEqual([]);
  });
});

describe('the dictionary', () => {
  const entries: DictionaryEntry[] = [];

  beforeAll(async () => {
    for (const { headword } of await database.getAll<{ headword: string }>(
      'SELECT headword FROM dictionary_entries',
    )) {
      const entry = await dictionary.getEntry(headword);
      if (entry) entries.push(entry);
    }
  });

  it('covers at least 95% of the distinct words of the KJV', async () => {
    const { wordCount, coveredCount } = await measureCoverage(openAssetDatabase('scripture.db'), dictionary);

    expect(wordCount).toBeGreaterThan(12_000);
    expect(coveredCount / wordCount).toBeGreaterThanOrEqual(0.95);
  });

  it('has a summary in every entry', () => {
    expect(entries.filter((entry) => entry.summary === '')).toEqual([]);
  });

  it('has no etymology, markup or dated term', () => {
    const texts = entries.flatMap((entry) => [
      entry.summary,
      ...[...entry.senses, ...entry.outline].map(({ text }) => text),
    ]);

    expect(texts.filter((text) => /Etym:|Defn:|Gutenberg|[<>]/.test(text) || hasDatedTerm(text))).toEqual([]);
  });

  it('cites only verses that exist', () => {
    const refs = entries.flatMap((entry) => [...entry.senses, ...entry.outline].flatMap((item) => item.refs));

    expect(refs.length).toBeGreaterThan(60_000);
    expect(refs.filter((ref) => !isValidVerseRef(ref))).toEqual([]);
  });

  it('links only to entries that exist', () => {
    const headwords = new Set(entries.map((entry) => entry.headword));

    expect(
      entries.flatMap((entry) => entry.relatedHeadwords).filter((headword) => !headwords.has(headword)),
    ).toEqual([]);
  });
});
