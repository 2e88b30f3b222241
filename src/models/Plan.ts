import type { CalendarDate, Timestamp } from './dates';
import type { VerseRef } from './VerseRef';

/** The plans whose schedules ship with the app. The id of such a plan is its kind. */
export type BundledPlanKind = 'starter' | 'yearly';

export type PlanKind = BundledPlanKind | 'group';

export interface PlanDay {
  /** 0-based. */
  index: number;
  date: CalendarDate;
  refs: VerseRef[];
  readAt: Timestamp | null;
  /** True for a yearly day that is read only because opted-in plans cover its chapters. */
  isCredited: boolean;
}

export interface Plan {
  id: string;
  kind: PlanKind;
  title: string;
  startDate: CalendarDate;
  /** Whether every read day of this plan counts toward the yearly plan. */
  countsToYearly: boolean;
  days: PlanDay[];
}

export interface PlanSummary extends Omit<Plan, 'days'> {
  dayCount: number;
  readDayCount: number;
}

export interface PlanDayKey {
  planId: string;
  dayIndex: number;
}

/** One day together with the plan that it belongs to. */
export interface PlanReading {
  plan: Pick<Plan, 'id' | 'kind' | 'title'>;
  day: PlanDay;
}
