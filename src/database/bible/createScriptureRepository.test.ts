import fc from 'fast-check';

import { openAssetDatabase } from '../../../test/createTestDatabase';
import { findQueryMatches } from '../../domain/bible/findQueryMatches';
import { parseBibleQuery } from '../../domain/bible/parseBibleQuery';
import { toVerseId } from '../../domain/bible/verseIds';
import type { BookRange } from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import { createScriptureRepository, type VerseSearch } from './createScriptureRepository';

const database = openAssetDatabase('scripture.db');
const repository = createScriptureRepository(database);
const WHOLE_BIBLE = { firstBook: 1, lastBook: 66 };

function buildSearch(
  query: string,
  version: BibleVersion = 'KJV',
  books: BookRange = WHOLE_BIBLE,
): VerseSearch {
  return { version, clauses: parseBibleQuery(query), books };
}

async function countMatches(...searchArguments: Parameters<typeof buildSearch>): Promise<number> {
  return (await repository.searchWithCount(buildSearch(...searchArguments))).matchCount;
}

describe('getVerses', () => {
  test('returns verses in the order of refs', async () => {
    const verses = await repository.getVerses('KJV', [
      { book: 45, chapter: 8, verseStart: 28, verseEnd: 29 },
      { book: 1, chapter: 1, verseStart: 1 },
    ]);
    expect(verses.map(({ book, verse }) => [book, verse])).toEqual([
      [45, 28],
      [45, 29],
      [1, 1],
    ]);
  });

  test('returns the text of the requested version', async () => {
    const [verse] = await repository.getVerses('WEB', [{ book: 19, chapter: 23, verseStart: 1 }]);
    expect(verse).toMatchObject({ version: 'WEB', text: 'Yahweh is my shepherd; I shall lack nothing.' });
  });

  test('returns no verse for an out-of-range ref', async () => {
    expect(await repository.getVerses('KJV', [{ book: 43, chapter: 22, verseStart: 1 }])).toEqual([]);
  });

  test('returns an empty text for a verse that the WEB omits', async () => {
    const verses = await repository.getVerses('WEB', [{ book: 44, chapter: 8, verseStart: 1, verseEnd: 40 }]);
    expect(verses).toHaveLength(40);
    expect(verses.filter(({ text }) => text === '').map(({ verse }) => verse)).toEqual([37]);
  });
});

describe('search', () => {
  test.each([
    ['love', 281],
    ['"fear not"', 63],
    ['“Fear not', 63],
  ])('%s matches %i KJV verses', async (query, expectedCount) => {
    expect(await countMatches(query)).toBe(expectedCount);
  });

  test.each([
    ['caesar', 'Cæsar'],
    ['Cæsar', 'Cæsar'],
    ['beersheba', 'Beer-sheba'],
    ['beer-sheba', 'Beer-sheba'],
    ["LORD's", 'LORD’s'],
    ['father-in-law', 'father in law'],
    ['shepher*', 'shepherd'],
  ])('%s finds %s', async (query, expectedText) => {
    const results = await repository.searchVerses(buildSearch(query));
    expect(results.map(({ text }) => text)).toContainEqual(expect.stringContaining(expectedText));
  });

  test.each([
    ['God', 'KJV', /\bgod\b(?!-)/i],
    ["LORD's", 'KJV', /\blord’s\b/i],
    ['"the LORD\'s passover"', 'KJV', /\bthe lord’s passover\b/i],
    ['"king\'s house"', 'KJV', /\bking’s house\b/i],
    ['"son of man"', 'KJV', /\bson of man\b/i],
    ['bless*', 'WEB', /\bbless/i],
    ['Yahweh', 'WEB', /\byahweh\b/i],
    ['xylophone', 'KJV', /\bxylophone\b/i],
  ] as const)('the count of %s in the %s equals that of a scan', async (query, version, pattern) => {
    const verses = await database.getAll<{ text: string }>(
      'SELECT text FROM bible_verses WHERE version = ?',
      [version],
    );
    expect(await countMatches(query, version)).toBe(verses.filter(({ text }) => pattern.test(text)).length);
  });

  test('requires every word', async () => {
    const results = await repository.searchVerses(buildSearch('faith hope charity'));
    expect(results).toEqual([expect.objectContaining({ book: 46, chapter: 13, verse: 13 })]);
  });

  test('does not match part of a contraction', async () => {
    const results = await repository.searchVerses(buildSearch('won', 'WEB'));
    expect(results.length).toBeGreaterThan(0);
    expect(results.filter(({ text }) => !/\bwon\b(?!’)/i.test(text))).toEqual([]);
  });

  test("the testaments' counts add up to the whole Bible's", async () => {
    const oldTestamentCount = await countMatches('love', 'KJV', { firstBook: 1, lastBook: 39 });
    const newTestamentCount = await countMatches('love', 'KJV', { firstBook: 40, lastBook: 66 });
    expect([oldTestamentCount, newTestamentCount]).toEqual([124, 157]);
  });

  test('limits results to one book', async () => {
    const results = await repository.searchVerses(
      buildSearch('grace', 'KJV', { firstBook: 45, lastBook: 45 }),
    );
    expect(new Set(results.map(({ book }) => book))).toEqual(new Set([45]));
  });

  test('limits results to the given verses', async () => {
    const results = await repository.searchAmongVerses(buildSearch('shepherd'), [
      { book: 19, chapter: 23, verseStart: 1 },
      { book: 19, chapter: 23, verseStart: 2 },
    ]);
    expect(results).toEqual([expect.objectContaining({ book: 19, chapter: 23, verse: 1 })]);
  });

  test('returns results in canonical order', async () => {
    const results = await repository.searchVerses(buildSearch('shepher*'));
    const verseIds = results.map((result) => toVerseId(result, result.verse));
    expect(verseIds).toEqual([...verseIds].sort((left, right) => left - right));
  });

  test('pages through every match once', async () => {
    const search = buildSearch('"fear not"');
    const firstPage = await repository.searchVerses(search);
    const secondPage = await repository.searchVerses(search, firstPage.at(-1));
    const locations = [...firstPage, ...secondPage].map(
      ({ book, chapter, verse }) => `${book}.${chapter}.${verse}`,
    );
    expect([firstPage.length, locations.length, new Set(locations).size]).toEqual([50, 63, 63]);
  });

  test.each(['a', '"', "'s", 'a-', '"a" ', 'the* ', "lord's "])(
    'accepts %j repeated 100,000 times',
    async (fragment) => {
      const { matchCount, results } = await repository.searchWithCount(buildSearch(fragment.repeat(100_000)));
      expect(results).toHaveLength(Math.min(matchCount, 50));
    },
  );

  test('returns only results with a marked match, for arbitrary input', async () => {
    const fragments = [
      '"',
      '*',
      "'",
      "'s",
      '-',
      ' ',
      '(',
      ':',
      '^',
      'NEAR',
      'OR',
      'NOT',
      'lord',
      'in',
      'æ',
      '\0',
    ];
    const queries = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...fragments) }),
    );
    await fc.assert(
      fc.asyncProperty(queries, fc.constantFrom('KJV', 'WEB'), async (query, version) => {
        const search = buildSearch(query, version);
        const { results } = await repository.searchWithCount(search);
        expect(results.filter((result) => findQueryMatches(result, search.clauses).length === 0)).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
