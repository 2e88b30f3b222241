import type { Reminder, TimeOfDay } from '../../models/Reminder';
import { ALL_WEEKDAYS, isDaily } from './reminderSchedules';

/** iOS retains at most 64 pending notification requests. */
export const MAX_PENDING_NOTIFICATIONS = 64;

/** Word of the day always has this many slots, so that other reminders cannot crowd it out. */
const RESERVED_WORD_SLOT_COUNT = 7;

/** The reminders that one repeating notification serves. */
export interface RepeatingSlot<Item extends Reminder> {
  time: TimeOfDay;
  /** Null for every day. */
  weekday: number | null;
  reminders: Item[];
}

/** Merges the prayer and plan reminders that share a time, so that at most one notification fires at it. */
export function mergeReminders<Item extends Reminder>(reminders: readonly Item[]): RepeatingSlot<Item>[] {
  const remindersByTime = new Map<TimeOfDay, Item[]>();
  for (const reminder of reminders) {
    if (reminder.target.type === 'wordOfDay') continue;
    const group = remindersByTime.get(reminder.time) ?? [];
    group.push(reminder);
    remindersByTime.set(reminder.time, group);
  }

  return [...remindersByTime].flatMap(([time, group]): RepeatingSlot<Item>[] => {
    if (group.every(isDaily)) return [{ time, weekday: null, reminders: group }];
    return ALL_WEEKDAYS.map((weekday) => ({
      time,
      weekday,
      reminders: group.filter((reminder) => reminder.weekdays.includes(weekday)),
    })).filter((slot) => slot.reminders.length > 0);
  });
}

/** Removing a reminder never raises the slot count, so checking on save is sufficient. */
export function canScheduleAll(reminders: readonly Reminder[]): boolean {
  const hasWordReminder = reminders.some((reminder) => reminder.target.type === 'wordOfDay');
  const slotCount = mergeReminders(reminders).length + (hasWordReminder ? RESERVED_WORD_SLOT_COUNT : 0);
  return slotCount <= MAX_PENDING_NOTIFICATIONS;
}
