import { openAssetDatabase } from '../../../test/createTestDatabase';
import type { VerseRef } from '../../models/VerseRef';
import { createLexiconRepository, OCCURRENCE_PAGE_SIZE } from './createLexiconRepository';

const lexicon = createLexiconRepository(openAssetDatabase('lexicon.db'));

describe('getEntry', () => {
  it('returns the script, transliteration and pronunciation of G26', async () => {
    expect(await lexicon.getEntry('G26')).toMatchObject({
      language: 'Greek',
      lemma: 'ἀγάπη',
      translit: 'agápē',
      pronunciation: "ag-ah'-pay",
      rootIds: ['G25'],
    });
  });

  it('returns H7225 with its vowel points', async () => {
    expect(await lexicon.getEntry('H7225')).toMatchObject({
      language: 'Hebrew',
      lemma: 'רֵאשִׁית'.normalize('NFC'),
      pronunciation: "ray-sheeth'",
    });
  });

  it('starts the definition of G2316 with the meaning that the source files under derivation', async () => {
    expect((await lexicon.getEntry('G2316'))?.definition).toMatch(/^A deity, especially/);
  });

  it('returns null for a number that has no word', async () => {
    expect(await lexicon.getEntry('G2717')).toBeNull();
  });
});

describe('getSummaries', () => {
  it('returns glosses in the requested order', async () => {
    const summaries = await lexicon.getSummaries(['H6960', 'G2717', 'G26']);

    expect(summaries.map((summary) => summary.gloss)).toEqual(['to wait, to expect', 'love']);
  });
});

describe('getVerseWords', () => {
  it('returns the tags of Genesis 1:1 in order', async () => {
    const words = await lexicon.getVerseWords({ book: 1, chapter: 1, verseStart: 1 });

    expect(words.map((word) => word.entry.strongId).join(' ')).toBe('H7225 H430 H1254 H8064 H853 H776');
  });

  it.each<[string, VerseRef]>([
    ['Mark 9:43', { book: 41, chapter: 9, verseStart: 43 }],
    ['Luke 6:41', { book: 42, chapter: 6, verseStart: 41 }],
    ['Luke 17:36', { book: 42, chapter: 17, verseStart: 36 }],
  ])('returns no word for %s', async (_, ref) => {
    expect(await lexicon.getVerseWords(ref)).toEqual([]);
  });
});

describe('listOccurrences', () => {
  it('pages through exactly verseCount distinct verses', async () => {
    const refs: VerseRef[] = [];
    let pageLength: number;
    do {
      const page = await lexicon.listOccurrences('G26', refs.at(-1));
      refs.push(...page.map((verse) => verse.ref));
      pageLength = page.length;
    } while (pageLength === OCCURRENCE_PAGE_SIZE);

    expect(refs.length).toBeGreaterThan(OCCURRENCE_PAGE_SIZE);
    expect(refs).toHaveLength((await lexicon.getEntry('G26'))?.verseCount ?? 0);
    expect(new Set(refs.map((ref) => JSON.stringify(ref))).size).toBe(refs.length);
  });

  it('returns nothing for a malformed strongId', async () => {
    expect(await lexicon.listOccurrences('G26 OR "')).toEqual([]);
  });
});
