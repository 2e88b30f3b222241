import type { CalendarDate, Timestamp } from './dates';
import type { ReminderSchedule } from './Reminder';
import type { VerseRef } from './VerseRef';

export type PrayerStatus = 'active' | 'answered' | 'archived';

export type PrayerFilter = PrayerStatus | 'private';

/** The fields that the editor changes. */
export interface PrayerContent {
  title: string;
  body: string;
  ref: VerseRef | null;
  themes: string[];
  isPrivate: boolean;
}

export interface PrayerAnswer {
  text: string;
  date: CalendarDate;
}

/** What a list row needs. */
export interface PrayerSummary extends Pick<PrayerContent, 'title' | 'ref' | 'isPrivate'> {
  id: string;
  status: PrayerStatus;
  /** The local date of creation. */
  date: CalendarDate;
  answeredDate: CalendarDate | null;
  prayedDayCount: number;
  lastPrayedDate: CalendarDate | null;
  schedules: ReminderSchedule[];
}

export interface Prayer extends PrayerSummary, PrayerContent {
  /** Retained when an answered prayer is reopened. */
  answerText: string;
  createdAt: Timestamp;
}

export interface PrayerDraft {
  prayerId: string;
  content: PrayerContent;
}

export interface TrashedPrayer {
  id: string;
  title: string;
  deletedAt: Timestamp;
}

/** `locked` tells a screen that already holds the id to ask for the unlock; it carries no content. */
export type PrayerLookup<Value> = { status: 'found'; value: Value } | { status: 'locked' | 'missing' };
