import { splitWords } from '../text/normalizeText';

export const MIN_SIMILARITY_PERCENT = 90;

/** Every run of three normalised words. Empty for a text of fewer than three. */
export function createShingles(text: string): Set<string> {
  const words = splitWords(text);
  const shingles = new Set<string>();
  for (let index = 2; index < words.length; index++) {
    shingles.add(`${words[index - 2]} ${words[index - 1]} ${words[index]}`);
  }
  return shingles;
}

/** The Jaccard index, 0 to 1. An empty set resembles nothing. */
export function computeSimilarity(left: ReadonlySet<string>, right: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const shingle of left) if (right.has(shingle)) sharedCount++;
  return sharedCount === 0 ? 0 : sharedCount / (left.size + right.size - sharedCount);
}

export function isDuplicateSimilarity(similarity: number): boolean {
  return similarity >= MIN_SIMILARITY_PERCENT / 100;
}
