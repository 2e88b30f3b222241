import type { Folder } from './Folder';
import type { Note } from './Note';

export interface SeriesSuggestion {
  earlierNote: Pick<Note, 'id' | 'title' | 'passages' | 'date'>;
  /** Null when the earlier note is in no series. `title` is then a proposal. */
  seriesId: string | null;
  title: string;
}

export interface NoteSuggestions {
  series: SeriesSuggestion | null;
  folder: Pick<Folder, 'id' | 'name'> | null;
}

export type SuggestionKind = keyof NoteSuggestions;
