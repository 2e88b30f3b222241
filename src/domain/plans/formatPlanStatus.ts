import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind, PlanSummary } from '../../models/Plan';
import { countDaysBetween } from '../dates/calendarDates';
import { formatRecentDate } from '../dates/formatDates';
import { joinCaption } from '../text/formatText';
import { BUNDLED_PLANS } from './bundledPlans';

/** `30 days · about 4 minutes a day` */
export function formatPlanLength(kind: BundledPlanKind): string {
  const { dayCount, minutesPerDay } = BUNDLED_PLANS[kind];
  return joinCaption(`${dayCount} days`, `about ${minutesPerDay} minutes a day`);
}

/** The position of `currentDate` in a plan that has one day per date. */
export function formatPlanStatus(
  { startDate, dayCount, readDayCount }: Pick<PlanSummary, 'startDate' | 'dayCount' | 'readDayCount'>,
  currentDate: CalendarDate,
): string {
  const dayIndex = countDaysBetween(startDate, currentDate);
  if (readDayCount === dayCount) return 'Finished';
  if (dayIndex < 0) return `Starts ${formatRecentDate(startDate, currentDate, 'weekday')}`;
  return dayIndex < dayCount ? `Today is day ${dayIndex + 1}` : 'Continue at your own pace';
}
