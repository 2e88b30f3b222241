import fc from 'fast-check';

import type { VerseRef } from '../../models/VerseRef';
import { createVerseRef, getLastVerse } from '../references/verseRefs';
import { buildCoverageCheck } from './buildCoverageCheck';

const refArbitrary = fc
  .tuple(
    fc.integer({ min: 1, max: 2 }),
    fc.integer({ min: 1, max: 2 }),
    fc.integer({ min: 1, max: 8 }),
    fc.nat(4),
  )
  .map(([book, chapter, verse, extraCount]) => createVerseRef({ book, chapter }, verse, verse + extraCount));

const toVerseKeys = (ref: VerseRef): string[] =>
  Array.from({ length: getLastVerse(ref) - ref.verseStart + 1 }, (_, offset) =>
    [ref.book, ref.chapter, ref.verseStart + offset].join(),
  );

it('agrees with a verse-by-verse comparison', () => {
  fc.assert(
    fc.property(fc.array(refArbitrary, { maxLength: 20, size: 'max' }), refArbitrary, (readRefs, ref) => {
      const readKeys = new Set(readRefs.flatMap(toVerseKeys));
      expect(buildCoverageCheck(readRefs)(ref)).toBe(toVerseKeys(ref).every((key) => readKeys.has(key)));
    }),
    { numRuns: 1000 },
  );
});
