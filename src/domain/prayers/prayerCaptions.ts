import { format } from 'date-fns/format';

import type { CalendarDate } from '../../models/dates';
import type { PrayerSummary } from '../../models/Prayer';
import { countDaysBetween, parseCalendarDate } from '../dates/calendarDates';
import { formatDate, formatRecentDate } from '../dates/formatDates';
import { formatReferences } from '../references/formatReferences';
import { formatSchedule } from '../reminders/reminderSchedules';
import { formatCount, joinCaption } from '../text/formatText';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** A recent date is unambiguous without its year, even across New Year. */
export function formatPastDate(date: CalendarDate, currentDate: CalendarDate): string {
  const isRecent = countDaysBetween(date, currentDate) <= MAX_DAYS_WITHOUT_YEAR;
  return isRecent ? formatDate(date, 'short') : formatRecentDate(date, currentDate);
}

/** `Prayed today`, `Last prayed Friday`, or `Since Jan 3` for a prayer with no prayed day. */
export function formatLastPrayed(prayer: PrayerSummary, currentDate: CalendarDate): string {
  const { lastPrayedDate } = prayer;
  if (lastPrayedDate === null) {
    return prayer.date === currentDate ? 'Added today' : `Since ${formatPastDate(prayer.date, currentDate)}`;
  }
  const elapsedDayCount = countDaysBetween(lastPrayedDate, currentDate);
  if (elapsedDayCount <= 0) return 'Prayed today';
  if (elapsedDayCount === 1) return 'Prayed yesterday';
  if (elapsedDayCount < 7) return `Last prayed ${format(parseCalendarDate(lastPrayedDate), 'EEEE')}`;
  return `Last prayed ${formatPastDate(lastPrayedDate, currentDate)}`;
}

/** `Answered Jan 6, after 84 days`. */
export function formatAnsweredDate(
  startDate: CalendarDate,
  answeredDate: CalendarDate,
  currentDate: CalendarDate,
): string {
  const dayCount = countDaysBetween(startDate, answeredDate);
  const dateText = `Answered ${formatPastDate(answeredDate, currentDate)}`;
  return dayCount > 0 ? `${dateText}, after ${formatCount(dayCount, 'day')}` : dateText;
}

export function formatPrayerCaption(prayer: PrayerSummary, currentDate: CalendarDate): string {
  if (prayer.answeredDate) return formatAnsweredDate(prayer.date, prayer.answeredDate, currentDate);
  const prayedDays = prayer.prayedDayCount > 0 && `Prayed ${formatCount(prayer.prayedDayCount, 'day')}`;
  if (prayer.status === 'archived') return joinCaption('Archived', prayedDays);

  const [schedule] = prayer.schedules;
  if (schedule) return joinCaption(prayedDays, formatSchedule(schedule));
  return joinCaption(prayer.ref && formatReferences([prayer.ref]), formatLastPrayed(prayer, currentDate));
}
