import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import type { CalendarDate, DateRange } from '../../models/dates';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from './calendarDates';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function createDayRange(date: CalendarDate): DateRange {
  return { startDate: date, endDate: date };
}

export function createYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** `monthIndex` is 0 for January. */
export function createMonthRange(year: number, monthIndex: number): DateRange {
  const firstDay = new Date(year, monthIndex, 1);
  return { startDate: toCalendarDate(firstDay), endDate: toCalendarDate(endOfMonth(firstDay)) };
}

export function addPeriods(date: CalendarDate, unit: PeriodUnit, count: number): CalendarDate {
  if (unit === 'day' || unit === 'week') return addCalendarDays(date, unit === 'day' ? count : count * 7);
  return toCalendarDate(addMonths(parseCalendarDate(date), unit === 'month' ? count : count * 12));
}

/** The latest date on or before `date` that falls on `weekday`, with 0 for Sunday. */
export function getLatestWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addCalendarDays(date, -((parseCalendarDate(date).getDay() - weekday + 7) % 7));
}

/** The whole calendar period that contains `date`. A week starts on Sunday. */
export function getEnclosingPeriod(date: CalendarDate, unit: PeriodUnit): DateRange {
  switch (unit) {
    case 'day':
      return createDayRange(date);
    case 'week': {
      const startDate = getLatestWeekday(date, 0);
      return { startDate, endDate: addCalendarDays(startDate, 6) };
    }
    case 'month':
      return createMonthRange(getYear(date), parseCalendarDate(date).getMonth());
    case 'year':
      return createYearRange(getYear(date));
  }
}

/** Western Easter Sunday, by Oudin's algorithm for the Gregorian calendar. */
export function getEasterDate(year: number): CalendarDate {
  const century = Math.floor(year / 100);
  const metonicIndex = year % 19;
  const leapCorrection = century - Math.floor(century / 4);
  const epact = (leapCorrection - Math.floor((8 * century + 13) / 25) + 19 * metonicIndex + 15) % 30;
  const fullMoonOffset = epact === 29 || (epact === 28 && metonicIndex > 10) ? epact - 1 : epact;
  const fullMoonDate = addCalendarDays(`${year}-03-21`, fullMoonOffset);
  return addCalendarDays(getLatestWeekday(fullMoonDate, 0), 7);
}
