import type { CalendarDate } from '../../models/dates';
import type { PlanDay } from '../../models/Plan';
import { formatRecentDate } from '../dates/formatDates';
import { joinCaption } from '../text/formatText';

/** `Day 4 · Today`, `Day 5 · Tue, Jan 12`. */
export function formatPlanDay(
  { index, date }: Pick<PlanDay, 'index' | 'date'>,
  currentDate: CalendarDate,
): string {
  return joinCaption(
    `Day ${index + 1}`,
    date === currentDate ? 'Today' : formatRecentDate(date, currentDate, 'weekday'),
  );
}
