import { DAILY_CONTENT } from '../../data/daily/dailyContent';
import type { DailyContent } from '../../models/DailyContent';
import type { CalendarDate } from '../../models/dates';
import { countDaysBetween } from '../dates/calendarDates';

const LEAP_YEAR = 2024;

/** The row for the month and day of `date`. Rows are indexed as in a leap year, so the year has no effect. */
export function getDailyContent(date: CalendarDate): DailyContent {
  const content = DAILY_CONTENT[countDaysBetween(`${LEAP_YEAR}-01-01`, `${LEAP_YEAR}${date.slice(4)}`)];
  if (!content) throw new Error(`Invalid date ${date}: expected YYYY-MM-DD`);
  return content;
}
