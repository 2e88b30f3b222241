import type { CalendarDate, Timestamp } from './dates';
import type { VerseRef } from './VerseRef';

export type StudyState = 'running' | 'reflecting' | 'praying' | 'done' | 'abandoned';

export interface StudyPlanDay {
  planId: string;
  dayIndex: number;
}

/** What the user chooses before a session starts. */
export interface StudyOptions {
  /** `null` means no limit. */
  minutes: number | null;
  passages: VerseRef[];
  planDay: StudyPlanDay | null;
  shouldBlockApps: boolean;
}

export interface StudySession extends StudyOptions {
  id: string;
  state: StudyState;
  /** The local date of `startedAt`. */
  date: CalendarDate;
  startedAt: Timestamp;
  /** Empty until saved. A saved reflection counts as a lesson in every later state. */
  reflection: string;
  reflectionDraft: string;
  /** When the reflection was saved, which also starts the prayer timer. */
  reflectedAt: Timestamp | null;
  prayedSeconds: number;
  updatedAt: Timestamp;
}
