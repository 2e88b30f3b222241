import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { CalendarDate, DateRange } from '../../models/dates';
import { addCalendarDays, countDaysBetween, parseCalendarDate, toCalendarDate } from '../dates/calendarDates';

const DAYS_PER_WEEK = 7;

/** The month that is `monthOffset` months after the month of `date`. */
export function getMonthRange(date: CalendarDate, monthOffset = 0): DateRange {
  const monthStart = addMonths(startOfMonth(parseCalendarDate(date)), monthOffset);
  return { startDate: toCalendarDate(monthStart), endDate: toCalendarDate(endOfMonth(monthStart)) };
}

/** Rows of seven cells from Sunday; a cell outside `month` is null. */
export function getMonthWeeks(month: DateRange): (CalendarDate | null)[][] {
  const leadingCellCount = parseCalendarDate(month.startDate).getDay();
  const dayCount = countDaysBetween(month.startDate, month.endDate) + 1;
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, weekday) => {
      const dayIndex = weekIndex * DAYS_PER_WEEK + weekday - leadingCellCount;
      return dayIndex >= 0 && dayIndex < dayCount ? addCalendarDays(month.startDate, dayIndex) : null;
    }),
  );
}
