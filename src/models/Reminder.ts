/** Local wall-clock time, `HH:mm`. */
export type TimeOfDay = string;

export type ReminderTarget = { type: 'prayer' | 'plan'; id: string } | { type: 'wordOfDay' };

export interface ReminderSchedule {
  time: TimeOfDay;
  /** Ascending and not empty; 0 is Sunday, as in `Date.prototype.getDay`. */
  weekdays: number[];
}

export interface Reminder extends ReminderSchedule {
  id: string;
  target: ReminderTarget;
}
