/** Local wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

export type ReminderTarget = { type: 'prayer' | 'plan'; id: string } | { type: 'wordOfDay' };

export interface ReminderSchedule {
  time: TimeOfDay;
  /** Ascending and not empty; 0 is Sunday, as in `Date.prototype.getDay`. */
  weekdays: number[];
}

/** Has no system id: reminders that share a time share one notification, whose id derives from its trigger. */
export interface Reminder extends ReminderSchedule {
  id: string;
  target: ReminderTarget;
}

export interface TitledReminder extends Reminder {
  /** The prayer's or plan's title. Null for Word of the day and where the title is withheld. */
  title: string | null;
}
