import fc from 'fast-check';

import { getChapterCount, getVerseCount } from '../../data/books';
import { formatChapter, formatReferences } from './formatReferences';
import { parseReferenceField } from './parseReferenceField';
import { createChapterRef, createVerseRef } from './verseRefs';

const verseRefArbitrary = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 66 }), fc.constantFrom(50, 65)),
    fc.nat(),
    fc.nat(),
    fc.nat(),
    fc.boolean(),
  )
  .map(([book, chapterSeed, startSeed, endSeed, isWhole]) => {
    const chapter = (chapterSeed % getChapterCount(book)) + 1;
    const verses = [startSeed, endSeed].map((seed) => (seed % getVerseCount(book, chapter)) + 1);
    return isWhole
      ? createChapterRef({ book, chapter })
      : createVerseRef({ book, chapter }, Math.min(...verses), Math.max(...verses));
  });

test.each([
  ['ps 23', 'Psalm 23'],
  ['ps 1-3', 'Psalms 1–3'],
  ['gen 32; 33; 34', 'Genesis 32–34'],
  ['rom 5:1-11', 'Romans 5:1–11'],
  ['phil 3:17-4:1', 'Philippians 3:17–4:1'],
  ['jn 3:16; jn 3:18; jn 4:1; rom 8', 'John 3:16, 18; 4:1; Romans 8'],
])('prints the refs of %j as %s', (text, expectedText) => {
  expect(formatReferences(parseReferenceField(text))).toBe(expectedText);
});

test('prints short book names on request', () => {
  expect(formatChapter({ book: 52, chapter: 5 }, 'short')).toBe('1 Thess 5');
});

test('prints text that parses back to the same refs', () => {
  fc.assert(
    fc.property(fc.array(verseRefArbitrary, { maxLength: 6 }), (refs) => {
      expect(parseReferenceField(formatReferences(refs))).toEqual(refs);
    }),
    { numRuns: 2000 },
  );
});
