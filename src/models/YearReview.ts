import type { CalendarDate } from './dates';
import type { AnsweredPrayer, Lesson } from './Journey';
import type { LabelledCount } from './LabelledCount';
import type { ChapterRef } from './VerseRef';

/** A chapter that was read, studied, preached on or prayed from on `date`. */
export interface ChapterVisit extends ChapterRef {
  date: CalendarDate;
}

export interface BookVisits {
  /** Indexed by book number minus one. A chapter counts once a day. */
  visitCounts: number[];
  /** Distinct chapters. */
  chapterCount: number;
}

export interface YearReview {
  year: number;
  /** January to December. */
  monthlyNoteCounts: number[];
  speakers: LabelledCount[];
  speakerCount: number;
  books: BookVisits;
  readingDayCount: number;
  themes: LabelledCount[];
  prayedDates: CalendarDate[];
  /** Prayers begun in the year. */
  prayerCount: number;
  /** A selection, in date order. */
  answeredPrayers: AnsweredPrayer[];
  answeredPrayerCount: number;
  /** A selection, in date order. */
  lessons: Lesson[];
  lessonCount: number;
}

export type ReviewPageKind =
  'cover' | 'sermons' | 'books' | 'themes' | 'prayer' | 'answers' | 'lessons' | 'closing';

export interface ReviewPage {
  kind: ReviewPageKind;
  label: string;
  headline: string;
  caption: string;
}
