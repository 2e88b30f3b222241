import type { CalendarDate, DateRange } from '../../models/dates';
import { formatDate, formatRecentDate } from '../dates/formatDates';
import { getEnclosingPeriod, getYear } from '../dates/calendarPeriods';

/** `2026`, `March 2026`, `Jan 10`, `Since Jun 1, 2026` or `Jan 3 – Jan 9`. */
export function formatDateRange({ startDate, endDate }: DateRange, currentDate: CalendarDate): string {
  const isWholePeriod = (unit: 'month' | 'year'): boolean => {
    const period = getEnclosingPeriod(startDate, unit);
    return period.startDate === startDate && period.endDate === endDate;
  };
  if (isWholePeriod('year')) return String(getYear(startDate));
  if (isWholePeriod('month')) return formatDate(startDate, 'month');
  const endText = formatRecentDate(endDate, currentDate);
  if (startDate === endDate) return endText;
  const startText = formatRecentDate(startDate, endDate);
  return endDate === currentDate ? `Since ${startText}` : `${startText} – ${endText}`;
}
