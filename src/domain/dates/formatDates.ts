import { format } from 'date-fns/format';

import type { CalendarDate } from '../../models/dates';
import { parseCalendarDate } from './calendarDates';

const DATE_PATTERNS = {
  /** Jan 3 */
  short: 'MMM d',
  /** Jan 3, 2027 */
  medium: 'MMM d, yyyy',
  /** Sun, Jan 3 */
  weekday: 'EEE, MMM d',
  /** Sunday, January 3 */
  long: 'EEEE, MMMM d',
  /** January 2027 */
  month: 'MMMM yyyy',
} as const;

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style]);
}

/** As `formatDate`, with the year appended when it is not the year of `currentDate`. */
export function formatRecentDate(
  date: CalendarDate,
  currentDate: CalendarDate,
  style: 'short' | 'weekday' | 'long' = 'short',
): string {
  const year = date.slice(0, 4);
  return currentDate.startsWith(year) ? formatDate(date, style) : `${formatDate(date, style)}, ${year}`;
}
