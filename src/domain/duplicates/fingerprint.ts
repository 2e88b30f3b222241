import { MIN_SIMILARITY_PERCENT } from './shingles';

/**
 * A fixed-size summary of a shingle set that can rule a note out as a duplicate, and never rules one out wrongly.
 * It is stored: a change to the hash, the buckets or `createShingles` needs a migration that recomputes it.
 */
export interface Fingerprint {
  shingleCount: number;
  /** The number of shingles that hash to each bucket, one printable character per bucket. */
  histogram: string;
}

const BUCKET_BIT_COUNT = 6;
const BUCKET_COUNT = 2 ** BUCKET_BIT_COUNT;
const ZERO_CHARACTER_CODE = 0x21;
const MAX_CHARACTER_CODE = 0x7e;

/** The high bits of FNV-1a after a Fibonacci multiplication, which spreads the last characters into them. */
function hashToBucket(shingle: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < shingle.length; index++)
    hash = Math.imul(hash ^ shingle.charCodeAt(index), 0x01000193);
  return Math.imul(hash, 0x9e3779b1) >>> (32 - BUCKET_BIT_COUNT);
}

export function createFingerprint(shingles: ReadonlySet<string>): Fingerprint {
  const codes = new Array<number>(BUCKET_COUNT).fill(ZERO_CHARACTER_CODE);
  for (const shingle of shingles) {
    const bucket = hashToBucket(shingle);
    codes[bucket] = Math.min((codes[bucket] ?? 0) + 1, MAX_CHARACTER_CODE);
  }
  return { shingleCount: shingles.size, histogram: String.fromCharCode(...codes) };
}

/** Jaccard similarity is at most the smaller size over the larger, which bounds the size of a duplicate. */
export function getDuplicateSizeRange(shingleCount: number): { minCount: number; maxCount: number } {
  return {
    minCount: Math.ceil((shingleCount * MIN_SIMILARITY_PERCENT) / 100),
    maxCount: Math.floor((shingleCount * 100) / MIN_SIMILARITY_PERCENT),
  };
}

/**
 * Sets with similarity t differ in at most (|A| + |B|)(1 - t) / (1 + t) shingles. Each of those changes one bucket
 * by at most 1, so the L1 distance of the histograms is a lower bound on their number.
 */
export function canBeDuplicate(left: Fingerprint, right: Fingerprint): boolean {
  const maxDistance =
    ((left.shingleCount + right.shingleCount) * (100 - MIN_SIMILARITY_PERCENT)) /
    (100 + MIN_SIMILARITY_PERCENT);
  let distance = 0;
  for (let bucket = 0; bucket < BUCKET_COUNT && distance <= maxDistance; bucket++) {
    distance += Math.abs(left.histogram.charCodeAt(bucket) - right.histogram.charCodeAt(bucket));
  }
  return distance <= maxDistance;
}
