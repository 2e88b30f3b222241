import fc from 'fast-check';

import { openAssetDatabase } from '../../../test/createTestDatabase';
import { createDictionaryRepository } from './createDictionaryRepository';

const dictionary = createDictionaryRepository(openAssetDatabase('lexicon.db'));

describe('lookUpWord', () => {
  it.each([
    ['worketh', 'work'],
    ['besoms', 'besom'],
    ['spake', 'speak'],
    ['brethren', 'brother'],
    ['sheaves', 'sheaf'],
    ['hated', 'hate'],
    ['envieth', 'envy'],
    ['drieth', 'dry'],
    ['camest', 'come'],
    ['madest', 'make'],
    ['singeth', 'sing'],
    ['honoureth', 'honor'],
    ['shewbread', 'showbread'],
    ['LORD’s', 'Lord'],
    ['beersheba', 'Beer-sheba'],
    ['Cæsar', 'Caesar'],
  ])('resolves %s to %s', async (word, expectedHeadword) => {
    expect((await dictionary.lookUpWord(word))[0]?.headword).toBe(expectedHeadword);
  });

  it.each([
    ['besom', /A brush of twigs for sweeping/],
    ['Mary', /mother of Jesus/],
    ['Job', /man of Uz/],
    ['Pilate', /Roman governor/],
    ['greaves', /Armor for the leg/],
    ['gier', /vulture/],
    ['tongs', /coals/],
    ['turtle', /turtledove/],
    ['unmarried', /Not married/],
    ['conversation', /Conduct/],
    ['grace', /divine favor/],
  ])('gives the biblical sense of %s first', async (word, expectedSummary) => {
    expect((await dictionary.lookUpWord(word))[0]?.summary).toMatch(expectedSummary);
  });

  it('returns both a word and a name that share a spelling', async () => {
    expect(await dictionary.lookUpWord('lot')).toMatchObject([
      { headword: 'lot', kind: 'word' },
      { headword: 'Lot', kind: 'name' },
    ]);
  });
});

describe('getEntry', () => {
  it('returns the verses that a sense cites', async () => {
    expect((await dictionary.getEntry('besom'))?.senses[0]?.refs).toEqual([
      { book: 23, chapter: 14, verseStart: 23 },
    ]);
  });

  it('returns the outline of a name with its references', async () => {
    expect((await dictionary.getEntry('Demetrius'))?.outline).toMatchObject([
      { refs: [{ book: 44, chapter: 19 }] },
      { refs: [{ book: 64, chapter: 1, verseStart: 12 }] },
    ]);
  });

  it('returns null for an unknown headword', async () => {
    expect(await dictionary.getEntry('telephone')).toBeNull();
  });
});

describe('searchEntries', () => {
  it('lists the exact match before the entries that begin with the query', async () => {
    const [first, ...others] = await dictionary.searchEntries('Faith');

    expect(first).toMatchObject({ headword: 'faith', isExact: true });
    expect(others).toContainEqual(expect.objectContaining({ headword: 'faithful', isExact: false }));
  });

  it('finds a topic of several words', async () => {
    expect((await dictionary.searchEntries('grace of g')).map((match) => match.headword)).toContain(
      'Grace of God',
    );
  });

  it('returns no match for a query without letters', async () => {
    expect(await dictionary.searchEntries(' %_ ')).toEqual([]);
  });

  it('returns distinct headwords for any input', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z]{1,5}$/)),
        async (query) => {
          const headwords = (await dictionary.searchEntries(query)).map((match) => match.headword);
          expect(new Set(headwords).size).toBe(headwords.length);
        },
      ),
    );
  });
});
