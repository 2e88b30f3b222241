import type { CalendarDate } from '../../models/dates';
import type { FollowUp } from '../../models/FollowUp';
import { countDaysBetween, parseCalendarDate } from '../dates/calendarDates';
import { formatRecentDate } from '../dates/formatDates';

const RECENT_SUNDAY_LABELS = ['last Sunday', 'two Sundays ago', 'three Sundays ago', 'four Sundays ago'];

/** `From two Sundays ago`, `From your study on Jan 3`, `Praying since Dec 12, 2026`. */
export function formatFollowUpOrigin(
  { kind, date }: Pick<FollowUp, 'kind' | 'date'>,
  currentDate: CalendarDate,
): string {
  const dateLabel = formatRecentDate(date, currentDate);
  if (kind === 'prayer') return `Praying since ${dateLabel}`;
  if (kind === 'study') return `From your study on ${dateLabel}`;

  const isSunday = parseCalendarDate(date).getDay() === 0;
  const sundayLabel = RECENT_SUNDAY_LABELS[Math.ceil(countDaysBetween(date, currentDate) / 7) - 1];
  return `From ${isSunday && sundayLabel ? sundayLabel : dateLabel}`;
}
