import { isExists } from 'date-fns/isExists';

import type { CalendarDate } from '../../models/dates';
import { quoteExcerpt } from './outlineFormat';

const TIME = /(?:[01]\d|2[0-4])(?::?[0-5]\d){0,2}(?:[.,]\d+)? ?(?:Z|[+-]\d\d(?::?\d\d)?)?/.source;
const ISO_DATE_PATTERN = new RegExp(`^(\\d{4})(-?)(\\d\\d)\\2(\\d\\d)(?:[T ]${TIME})?$`, 'i');
const LOCAL_DATE_PATTERN = /^(\d\d?)[/.-](\d\d?)[/.-]\d{2,4}$/;

export const DATE_ADVICE = 'Write it as year-month-day, such as "2026-03-04".';

/** Keeps the calendar date as written: a time and its offset never move it to another day. */
export function parseOutlineDate(text: string): { date: CalendarDate } | { message: string } {
  const [, year, , month, day] = ISO_DATE_PATTERN.exec(text) ?? [];
  if (year && month && day) {
    if (isExists(Number(year), Number(month) - 1, Number(day))) return { date: `${year}-${month}-${day}` };
    return { message: `${quoteExcerpt(text)} isn’t a day on the calendar. Check the month and the day.` };
  }
  const [, first, second] = LOCAL_DATE_PATTERN.exec(text) ?? [];
  const isAmbiguous = Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second);
  const cause = isAmbiguous ? 'could mean two different days' : 'isn’t written the way Sheaf reads dates';
  return { message: `${quoteExcerpt(text)} ${cause}. ${DATE_ADVICE}` };
}
