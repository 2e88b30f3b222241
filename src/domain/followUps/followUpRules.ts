import type { CalendarDate, Timestamp } from '../../models/dates';
import type { FollowUp, FollowUpKey } from '../../models/FollowUp';
import { addCalendarDays, parseCalendarDate } from '../dates/calendarDates';

const MIN_INACTIVE_DAY_COUNT = 7;
const SNOOZE_DAY_COUNT = 14;

export interface FollowUpCandidate extends FollowUp {
  lastShownDate: CalendarDate | null;
}

/** An item is eligible when its last interaction precedes this instant: 7 or more local calendar days ago. */
export function getInteractionCutoff(currentDate: CalendarDate): Timestamp {
  return parseCalendarDate(addCalendarDays(currentDate, 1 - MIN_INACTIVE_DAY_COUNT)).toISOString();
}

/** The first date on which an item that is dismissed on `currentDate` is eligible again. */
export function getSnoozeEndDate(currentDate: CalendarDate): CalendarDate {
  return addCalendarDays(currentDate, SNOOZE_DAY_COUNT);
}

/**
 * The least recently shown candidate. Among those never shown, lessons and prayers alternate, so that a
 * backlog of one does not starve the other, and then the newest goes first.
 */
export function chooseFollowUp(
  candidates: readonly FollowUpCandidate[],
  previousKind: FollowUpKey['kind'] | null,
): FollowUpCandidate | null {
  const getRepeatRank = ({ kind }: FollowUpCandidate): number =>
    Number(previousKind !== null && (kind === 'prayer') === (previousKind === 'prayer'));
  const [choice] = [...candidates].sort(
    (left, right) =>
      (left.lastShownDate ?? '').localeCompare(right.lastShownDate ?? '') ||
      getRepeatRank(left) - getRepeatRank(right) ||
      right.date.localeCompare(left.date),
  );
  return choice ?? null;
}
