import type { CalendarDate } from '../../models/dates';
import { addCalendarDays, parseCalendarDate } from '../dates/calendarDates';

/** The dates from Sunday to Saturday of the week that has `date`. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const weekdayIndex = parseCalendarDate(date).getDay();
  return Array.from({ length: 7 }, (_, index) => addCalendarDays(date, index - weekdayIndex));
}
