import type { CalendarDate } from '../../models/dates';
import { countDaysBetween } from '../dates/calendarDates';

const LEAP_YEAR = 2024;

/** The 1-based position of the month and day of `date` in a leap year, so that it is the same in every year. */
export function getLeapDayOfYear(date: CalendarDate): number {
  return countDaysBetween(`${LEAP_YEAR}-01-01`, `${LEAP_YEAR}${date.slice(4)}`) + 1;
}
