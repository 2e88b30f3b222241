import { format } from 'date-fns/format';

import type { ReminderSchedule, TimeOfDay } from '../../models/Reminder';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '0123456': 'Every day',
  '12345': 'Weekdays',
  '06': 'Weekends',
};

export function isDaily({ weekdays }: ReminderSchedule): boolean {
  return weekdays.length === ALL_WEEKDAYS.length;
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toTimeOfDay(instant: Date): TimeOfDay {
  return format(instant, 'HH:mm');
}

/** `time` on a date without a daylight saving transition, for pickers and formatting. */
export function toReferenceDate(time: TimeOfDay): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(2001, 0, 15, hour, minute);
}

/** `7:00 PM` or `19:00`, by the phone's locale. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return toReferenceDate(time).toLocaleTimeString([], { timeStyle: 'short' });
}

/** `Every day`, `Weekdays`, `Sundays`, `Mon to Thu`, `Mon, Wed, Fri`. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const names = WEEKDAY_NAMES.filter((_name, weekday) => weekdays.includes(weekday));
  if (names.length === 1) return `${names.join('')}s`;
  const shortNames = names.map((name) => name.slice(0, 3));
  const isRange = names.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) < names.length;
  const listedNames = isRange ? `${shortNames[0]} to ${shortNames.at(-1)}` : shortNames.join(', ');
  return WEEKDAY_SET_NAMES[weekdays.join('')] ?? listedNames;
}

/** `Every day at 7:00 AM`. */
export function formatSchedule({ time, weekdays }: ReminderSchedule): string {
  return `${formatWeekdays(weekdays)} at ${formatTimeOfDay(time)}`;
}
