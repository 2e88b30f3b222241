import type { StyledText } from './BibleVerse';
import type { BibleVersion } from './BibleVersion';
import type { CalendarDate, DateRange } from './dates';
import type { VerseRef } from './VerseRef';

export type JournalKind = 'note' | 'lesson' | 'prayer' | 'answer' | 'reflection' | 'series';

export interface SpeakerOption {
  name: string;
  key: string;
}

/** An item must satisfy every filter that is present. */
export interface JournalFilters {
  dates?: DateRange;
  /** Several when a question gives a name that they share. */
  speakers?: SpeakerOption[];
  book?: number;
  passage?: VerseRef[];
  theme?: string;
  /** `lesson` is notes and reflections; `answer` and `unanswered` divide the prayers. */
  kind?: Exclude<JournalKind, 'series'> | 'unanswered';
}

export interface Keyword {
  /** A word or a phrase, in lower case. */
  text: string;
  /** The themes of the bundled map whose words also match. */
  themeNames: string[];
}

export interface Question {
  keywords: Keyword[];
  filters: JournalFilters;
}

export interface Snippet {
  text: string;
  /** The matches. `endIndex` is exclusive. */
  ranges: { startIndex: number; endIndex: number }[];
}

export interface JournalResult {
  kind: JournalKind;
  /** The id of the note, prayer, study session or series. */
  id: string;
  title: Snippet;
  snippet: Snippet;
  /** The item's own themes that matched, which a snippet cannot show. */
  matchedThemes: string[];
  speaker: string;
  date: CalendarDate;
  answeredDate: CalendarDate | null;
  isPrivate: boolean;
}

export interface VerseResult extends StyledText {
  kind: 'highlight' | 'verse';
  ref: VerseRef;
  version: BibleVersion;
}

export type JournalSearchResult = JournalResult | VerseResult;

export type ResultKind = JournalSearchResult['kind'];

export interface ResultGroup<Result extends JournalSearchResult = JournalSearchResult> {
  kind: Result['kind'];
  totalCount: number;
  results: Result[];
}

export interface Page {
  limit: number;
  offset: number;
}

export type SearchMode = 'search' | 'ask';

export interface AskAnswer {
  results: JournalResult[];
  /** The most frequent words that matched through the theme map. */
  relatedWords: string[];
}

export interface FilterOptions {
  speakers: SpeakerOption[];
  themes: string[];
}

export type RecentQueryScope = 'journal' | 'bible';
