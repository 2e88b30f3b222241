import { toCalendarDate } from '../../domain/dates/calendarDates';
import type { CalendarDate, DateRange } from '../../models/dates';
import type { RepositoryContext } from '../RepositoryContext';
import { updatePrayerRow } from './assertPrayerAccess';
import { readAccessiblePrayers } from './prayerAccess';

export interface PrayerLogRepository {
  listPrayedDays(prayerId: string, range: DateRange): Promise<CalendarDate[]>;
  /** Idempotent. `day` must not be in the future when `isPrayed` is true. */
  setPrayed(prayerId: string, day: CalendarDate, isPrayed: boolean): Promise<void>;
}

export function createPrayerLogRepository(context: RepositoryContext): PrayerLogRepository {
  const { database, clock } = context;

  return {
    listPrayedDays: (prayerId, { startDate, endDate }) =>
      readAccessiblePrayers(context, async (sources) => {
        const rows = await database.getAll<{ day: CalendarDate }>(
          `SELECT day FROM ${sources.logs}
           WHERE prayer_id = ? AND day BETWEEN ? AND ?
           ORDER BY day`,
          [prayerId, startDate, endDate],
        );
        return rows.map((row) => row.day);
      }),

    setPrayed: (prayerId, day, isPrayed) =>
      database.runTransaction(async (transaction) => {
        const now = clock.getNow();
        if (isPrayed && day > toCalendarDate(now)) throw new Error(`Invalid day ${day}: it is in the future`);
        await updatePrayerRow(context, transaction, prayerId, 'last_interacted_at = :now', {
          now: now.toISOString(),
        });
        await transaction.run(
          isPrayed
            ? 'INSERT OR IGNORE INTO prayer_logs (prayer_id, day) VALUES (?, ?)'
            : 'DELETE FROM prayer_logs WHERE prayer_id = ? AND day = ?',
          [prayerId, day],
        );
      }),
  };
}
