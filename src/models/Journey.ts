import type { CalendarDate, Timestamp } from './dates';
import type { LabelledCount } from './LabelledCount';
import type { VerseRef } from './VerseRef';

/** A note's lesson or a study session's reflection. */
export interface Lesson {
  kind: 'note' | 'reflection';
  /** The ID of the note or study session. */
  id: string;
  text: string;
  /** Empty for a reflection and for an untitled note. */
  title: string;
  passages: VerseRef[];
  date: CalendarDate;
  createdAt: Timestamp;
}

export interface AnsweredPrayer {
  id: string;
  title: string;
  answerText: string;
  date: CalendarDate;
  answeredDate: CalendarDate;
}

export interface JourneyDay {
  date: CalendarDate;
  hasRead: boolean;
  hasPrayed: boolean;
}

export interface Journey {
  /** Sunday to Saturday. */
  week: JourneyDay[];
  themes: LabelledCount[];
  /** The newest ones. */
  answeredPrayers: AnsweredPrayer[];
  answeredPrayerCount: number;
  /** The newest ones. */
  lessons: Lesson[];
  lessonCount: number;
  /** The years whose review can be opened, latest first. */
  reviewYears: number[];
}
