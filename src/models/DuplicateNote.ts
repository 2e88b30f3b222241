import type { Note } from './Note';

export interface DuplicateNote extends Pick<Note, 'id' | 'title' | 'speaker' | 'date'> {
  /** The Jaccard index of the two texts' shingles. */
  similarity: number;
}
