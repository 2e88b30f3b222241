import type { CalendarDate, Timestamp } from './dates';
import type { PlanDayKey } from './Plan';
import type { VerseRef } from './VerseRef';

export type StudyState = 'running' | 'reflecting' | 'praying' | 'done' | 'abandoned';

/** What the user chooses before a session starts. */
export interface StudyOptions {
  /** `null` means no limit. */
  minutes: number | null;
  passages: VerseRef[];
  planDay: PlanDayKey | null;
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
  /** The time of the user's last action. A transition that time alone causes does not advance it. */
  updatedAt: Timestamp;
}

export type BlockingStatus =
  'off' | 'blocking' | 'permissionDenied' | 'unavailable' | 'noAppsSelected' | 'startFailed' | 'stopFailed';

export interface StudyStatus {
  activeSession: StudySession | null;
  blockingStatus: BlockingStatus;
}
