import type { CalendarDate } from '../../models/dates';
import type { Reminder, TimeOfDay, TitledReminder } from '../../models/Reminder';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../dates/calendarDates';
import { MAX_PENDING_NOTIFICATIONS, mergeReminders } from './mergeReminders';
import {
  getRepeatingText,
  getWordText,
  type NotificationText,
  type NotificationWord,
} from './notificationTexts';
import { parseTimeOfDay, toTimeOfDay } from './reminderSchedules';

interface DesiredNotification extends NotificationText {
  /** Derived from the trigger, so the same slot keeps its id across reconciliations. */
  id: string;
  trigger: { hour: number; minute: number } & (
    { type: 'daily' } | { type: 'weekly'; weekday: number } | { type: 'date'; date: CalendarDate }
  );
}

export interface NotificationInput {
  /** A private prayer's reminder has a null title. */
  reminders: readonly TitledReminder[];
  isAppLockEnabled: boolean;
  now: Date;
  /** The word of each date that `getWordSlots` returns. */
  wordsByDate: ReadonlyMap<CalendarDate, NotificationWord>;
}

/** The next occurrences of the Word of the day reminders, in the slots that repeating triggers leave free. */
export function getWordSlots(
  reminders: readonly Reminder[],
  now: Date,
): { date: CalendarDate; time: TimeOfDay }[] {
  const wordReminders = reminders.filter((reminder) => reminder.target.type === 'wordOfDay');
  if (wordReminders.length === 0) return [];
  const freeSlotCount = Math.max(0, MAX_PENDING_NOTIFICATIONS - mergeReminders(reminders).length);
  const currentDate = toCalendarDate(now);
  const slots = [];

  for (let date = currentDate; slots.length < freeSlotCount; date = addCalendarDays(date, 1)) {
    const weekday = parseCalendarDate(date).getDay();
    const times = wordReminders.filter(({ weekdays }) => weekdays.includes(weekday)).map(({ time }) => time);
    for (const time of [...new Set(times)].sort()) {
      if (date > currentDate || time > toTimeOfDay(now)) slots.push({ date, time });
    }
  }
  return slots.slice(0, freeSlotCount);
}

/** Repeating notifications first, then dated ones. Triggers are wall-clock times, never instants. */
export function getDesiredNotifications(input: NotificationInput): DesiredNotification[] {
  const repeatingNotifications = mergeReminders(input.reminders).map(
    ({ time, weekday, reminders }): DesiredNotification => ({
      id: `repeating-${weekday ?? 'daily'}-${time}`,
      ...getRepeatingText(reminders, input.isAppLockEnabled),
      trigger: {
        ...(weekday === null ? { type: 'daily' } : { type: 'weekly', weekday }),
        ...parseTimeOfDay(time),
      },
    }),
  );

  const wordNotifications = getWordSlots(input.reminders, input.now).map(
    ({ date, time }): DesiredNotification => {
      const word = input.wordsByDate.get(date);
      if (!word) throw new Error(`wordsByDate has no entry for ${date}`);
      return {
        id: `word-${date}-${time}`,
        ...getWordText(word),
        trigger: { type: 'date', date, ...parseTimeOfDay(time) },
      };
    },
  );

  return [...repeatingNotifications, ...wordNotifications];
}
