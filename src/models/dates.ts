/** A local calendar date, `YYYY-MM-DD`. */
export type CalendarDate = string;

/** An instant in UTC, as `Date.prototype.toISOString` prints it. */
export type Timestamp = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}
