import { computeSimilarity, createShingles, isDuplicateSimilarity } from './shingles';

function buildText(wordCount: number): string {
  return Array.from({ length: wordCount }, (_, index) => `word${index}`).join(' ');
}

test('ignores letter case, punctuation, bullets and spacing', () => {
  expect(createShingles('- God’s grace,\n\n- IS enough!')).toEqual(
    new Set(['gods grace is', 'grace is enough']),
  );
});

test('finds no similarity between texts of fewer than three words', () => {
  expect(computeSimilarity(createShingles('Be still'), createShingles('Be still'))).toBe(0);
});

test.each([
  [90, true],
  [89, false],
])('classifies %i shared shingles of 100 as duplicate: %s', (sharedCount, isDuplicate) => {
  const similarity = computeSimilarity(
    createShingles(buildText(102)),
    createShingles(buildText(sharedCount + 2)),
  );
  expect(isDuplicateSimilarity(similarity)).toBe(isDuplicate);
});
