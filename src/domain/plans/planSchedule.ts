import type { CalendarDate } from '../../models/dates';
import type { PlanDay } from '../../models/Plan';
import { addCalendarDays } from '../dates/calendarDates';

/** The days that are unread and dated `currentDate` or earlier. */
export function getUnreadDays(days: readonly PlanDay[], currentDate: CalendarDate): PlanDay[] {
  return days.filter((day) => day.readAt === null && day.date <= currentDate);
}

/** The start date that puts the earliest unread day on `currentDate`; null when no earlier day is unread. */
export function getResumeStartDate(days: readonly PlanDay[], currentDate: CalendarDate): CalendarDate | null {
  const [firstUnreadDay] = getUnreadDays(days, currentDate);
  if (!firstUnreadDay || firstUnreadDay.date === currentDate) return null;
  return addCalendarDays(currentDate, -firstUnreadDay.index);
}

/** The day dated `currentDate`, or the earliest unread day outside the plan's dates. Undefined once all are read. */
export function findCurrentDay(days: readonly PlanDay[], currentDate: CalendarDate): PlanDay | undefined {
  const firstUnreadDay = days.find((day) => day.readAt === null);
  return firstUnreadDay && (days.find((day) => day.date === currentDate) ?? firstUnreadDay);
}
