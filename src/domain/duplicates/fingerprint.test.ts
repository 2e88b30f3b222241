import fc from 'fast-check';

import { canBeDuplicate, createFingerprint, getDuplicateSizeRange } from './fingerprint';

function buildShingles(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
}

test('never rules out a pair that is exactly 90% similar', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 900 }),
      fc.nat(),
      fc.string(),
      (differenceCount, splitSeed, salt) => {
        const shared = buildShingles(`shared ${salt}`, differenceCount * 9);
        const leftCount = splitSeed % (differenceCount + 1);
        const left = createFingerprint(new Set([...shared, ...buildShingles('left', leftCount)]));
        const right = createFingerprint(
          new Set([...shared, ...buildShingles('right', differenceCount - leftCount)]),
        );
        const { minCount, maxCount } = getDuplicateSizeRange(left.shingleCount);
        expect(canBeDuplicate(left, right)).toBe(true);
        expect(right.shingleCount).toBeGreaterThanOrEqual(minCount);
        expect(right.shingleCount).toBeLessThanOrEqual(maxCount);
      },
    ),
  );
});

test.each([10, 300, 3000])('rules out an unrelated text of the same %i shingles', (count) => {
  const left = createFingerprint(new Set(buildShingles('left', count)));
  const right = createFingerprint(new Set(buildShingles('right', count)));
  expect(canBeDuplicate(left, right)).toBe(false);
});
