import type { CalendarDate } from '../../models/dates';
import { getYear } from '../dates/calendarPeriods';

/** A year's review opens on its December 1. */
export function isReviewOpen(year: number, currentDate: CalendarDate): boolean {
  return currentDate >= `${year}-12-01`;
}

/** The earlier years that have activity, and from December 1 the current year, latest first. */
export function listReviewYears(activeYears: readonly number[], currentDate: CalendarDate): number[] {
  return [...new Set([getYear(currentDate), ...activeYears])]
    .filter((year) => isReviewOpen(year, currentDate))
    .sort((left, right) => right - left);
}
