import type { CalendarDate } from './dates';

/** A note's lesson, a study session's reflection or an active prayer. */
export interface FollowUpKey {
  kind: 'note' | 'study' | 'prayer';
  id: string;
}

export interface FollowUp extends FollowUpKey {
  /** The lesson, the reflection or the prayer's title. */
  text: string;
  /** The date of the sermon or study session, or the date on which the prayer was written. */
  date: CalendarDate;
}

/** `snoozed` lasts 14 days; `muted` is permanent. */
export type FollowUpDismissal = 'snoozed' | 'muted';
