import { BOOKS } from '../../data/books';
import { STARTER_PLAN_DAYS, type StarterPlanDay } from '../../data/plans/starterPlanDays';
import { YEARLY_CHAPTER_COUNTS } from '../../data/plans/yearlyChapterCounts';
import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind, PlanDay, PlanDayKey } from '../../models/Plan';
import type { VerseRef } from '../../models/VerseRef';
import { addCalendarDays } from '../dates/calendarDates';
import { parseReferenceField } from '../references/parseReferenceField';
import { createChapterRef } from '../references/verseRefs';

interface BundledPlan {
  title: string;
  description: string;
  dayCount: number;
  /** At a reading speed of about 180 words a minute. */
  minutesPerDay: number;
}

export const BUNDLED_PLANS: Record<BundledPlanKind, BundledPlan> = {
  starter: {
    title: 'First 30 days',
    description:
      'New to Scripture? Follow the whole story in thirty short readings, with a line to guide you into each.',
    dayCount: STARTER_PLAN_DAYS.length,
    minutesPerDay: 4,
  },
  yearly: {
    title: 'Bible in a year',
    description:
      'Every chapter from Genesis to Revelation, divided so that each day is about the same length.',
    dayCount: YEARLY_CHAPTER_COUNTS.length,
    minutesPerDay: 12,
  },
};

/** The passages of each day, in order. */
export function getBundledSchedule(kind: BundledPlanKind): VerseRef[][] {
  if (kind === 'starter') return STARTER_PLAN_DAYS.map((day) => parseReferenceField(day.passages));

  const remainingChapters = BOOKS.flatMap((book) =>
    book.verseCounts.map((_, index) => createChapterRef({ book: book.number, chapter: index + 1 })),
  );
  return YEARLY_CHAPTER_COUNTS.map((chapterCount) => remainingChapters.splice(0, chapterCount));
}

export function isBundledPlanId(planId: string): planId is BundledPlanKind {
  return planId === 'starter' || planId === 'yearly';
}

/** The title and introduction of a day. Only the starter plan has them. */
export function findDayGuide({ planId, dayIndex }: PlanDayKey): StarterPlanDay | undefined {
  return planId === 'starter' ? STARTER_PLAN_DAYS[dayIndex] : undefined;
}

/** The unread days of the plan, one per date from `startDate`. */
export function buildPlanDays(kind: BundledPlanKind, startDate: CalendarDate): PlanDay[] {
  return getBundledSchedule(kind).map((refs, index) => ({
    index,
    date: addCalendarDays(startDate, index),
    refs,
    readAt: null,
    isCredited: false,
  }));
}
