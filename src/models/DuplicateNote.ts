import type { Note } from './Note';

export interface DuplicateNote extends Note {
  /** The Jaccard index of the two texts' shingles. */
  similarity: number;
}
