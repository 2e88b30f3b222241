import { toCalendarDate } from '../../domain/dates/calendarDates';
import { getSnoozeEndDate } from '../../domain/followUps/followUpRules';
import type { CalendarDate } from '../../models/dates';
import type { FollowUp, FollowUpDismissal, FollowUpKey } from '../../models/FollowUp';
import type { RepositoryContext } from '../RepositoryContext';
import { findItem, findNextItem, IS_NOT_DISMISSED } from './followUpQueries';

export interface FollowUpRepository {
  /** Today's item, chosen and stored on the first call that finds one. It is never replaced on that day. */
  getDailyFollowUp(): Promise<FollowUp | null>;
  /** Counts as an interaction with the item. */
  recordOpened(key: FollowUpKey): Promise<void>;
  /** A null `dismissal` undoes the previous one. */
  setDismissal(key: FollowUpKey, dismissal: FollowUpDismissal | null): Promise<void>;
}

export function createFollowUpRepository({ database, clock }: RepositoryContext): FollowUpRepository {
  const getCurrentDate = (): CalendarDate => toCalendarDate(clock.getNow());

  return {
    getDailyFollowUp: () =>
      database.runTransaction(async (transaction) => {
        const currentDate = getCurrentDate();
        const storedChoice = await transaction.getFirst<FollowUpKey & { isVisible: number }>(
          `SELECT item_kind AS kind, item_id AS id, ${IS_NOT_DISMISSED} AS isVisible
           FROM follow_ups WHERE last_shown_date = :currentDate`,
          { currentDate },
        );
        if (storedChoice) return storedChoice.isVisible ? findItem(transaction, storedChoice) : null;

        const choice = await findNextItem(transaction, currentDate);
        if (!choice) return null;
        await transaction.run(
          `INSERT INTO follow_ups (item_kind, item_id, last_shown_date) VALUES (?, ?, ?)
           ON CONFLICT (item_kind, item_id) DO UPDATE SET last_shown_date = excluded.last_shown_date`,
          [choice.kind, choice.id, currentDate],
        );
        return findItem(transaction, choice);
      }),

    async recordOpened({ kind, id }) {
      await database.run(
        `UPDATE follow_ups SET last_opened_at = ?
         WHERE item_kind = ? AND item_id = ?`,
        [clock.getNow().toISOString(), kind, id],
      );
    },

    async setDismissal({ kind, id }, dismissal) {
      const snoozeEndDate = dismissal === 'snoozed' ? getSnoozeEndDate(getCurrentDate()) : null;
      await database.run(
        `UPDATE follow_ups SET snooze_end_date = ?, is_muted = ?
         WHERE item_kind = ? AND item_id = ?`,
        [snoozeEndDate, Number(dismissal === 'muted'), kind, id],
      );
    },
  };
}
