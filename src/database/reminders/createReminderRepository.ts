import type { SqlExecutor } from '../../device/SqlDatabase';
import { canScheduleAll } from '../../domain/reminders/mergeReminders';
import { ALL_WEEKDAYS } from '../../domain/reminders/reminderSchedules';
import type { Reminder, ReminderTarget, TitledReminder } from '../../models/Reminder';
import { type PrayerSources, PUBLIC_PRAYER_SOURCES, readAccessiblePrayers } from '../prayers/prayerAccess';
import { assertPrayerAccess } from '../prayers/assertPrayerAccess';
import type { RepositoryContext } from '../RepositoryContext';

interface ReminderRow {
  id: string;
  target_type: ReminderTarget['type'];
  target_id: string | null;
  time: string;
  weekdays: string;
  title: string | null;
}

export type ReminderSaveResult = 'saved' | 'limitExceeded';

export interface ReminderRepository {
  /** The accessible reminders, ordered by time. */
  listReminders(): Promise<TitledReminder[]>;
  /**
   * The reminders to schedule: all but those of a group that this device has lost access to. A private
   * prayer's has a null title whatever the lock state.
   */
  listNotifiableReminders(): Promise<TitledReminder[]>;
  /** Inserts or updates. Writes nothing when the system could not hold every notification. */
  saveReminder(reminder: Reminder): Promise<ReminderSaveResult>;
  deleteReminder(reminderId: string): Promise<void>;
}

async function selectReminders(executor: SqlExecutor, sources: PrayerSources): Promise<TitledReminder[]> {
  const rows = await executor.getAll<ReminderRow>(
    `SELECT id, target_type, target_id, time, weekdays,
       CASE target_type
         WHEN 'prayer' THEN (SELECT title FROM ${sources.prayers} AS prayer WHERE prayer.id = target_id)
         WHEN 'plan' THEN (SELECT title FROM plans WHERE plans.id = target_id)
       END AS title
     FROM reminders
     ORDER BY time, rowid`,
  );
  return rows.map(({ id, target_type: type, target_id: targetId, time, weekdays, title }) => ({
    id,
    target: type === 'wordOfDay' || targetId === null ? { type: 'wordOfDay' } : { type, id: targetId },
    time,
    weekdays: JSON.parse(weekdays),
    title,
  }));
}

export function createReminderRepository(context: RepositoryContext): ReminderRepository {
  const { database } = context;

  return {
    listReminders: () =>
      readAccessiblePrayers(context, async (sources) => {
        const reminders = await selectReminders(database, sources);
        return reminders.filter(({ target, title }) => target.type === 'wordOfDay' || title !== null);
      }),

    async listNotifiableReminders() {
      const reminders = await selectReminders(database, PUBLIC_PRAYER_SOURCES);
      const formerGroups = await database.getAll<{ id: string }>(
        "SELECT id FROM groups WHERE access <> 'member'",
      );
      return reminders.filter(
        ({ target }) => target.type !== 'plan' || !formerGroups.some(({ id }) => id === target.id),
      );
    },

    saveReminder: ({ id, target, time, weekdays: selectedWeekdays }) =>
      database.runTransaction(async (transaction) => {
        if (target.type === 'prayer') await assertPrayerAccess(context, transaction, target.id);
        const weekdays = ALL_WEEKDAYS.filter((weekday) => selectedWeekdays.includes(weekday));
        const savedReminders = await selectReminders(transaction, PUBLIC_PRAYER_SOURCES);
        const otherReminders = savedReminders.filter((reminder) => reminder.id !== id);
        if (!canScheduleAll([...otherReminders, { id, target, time, weekdays }])) return 'limitExceeded';

        await transaction.run(
          `INSERT INTO reminders (id, target_type, target_id, time, weekdays)
           VALUES (:id, :targetType, :targetId, :time, :weekdays)
           ON CONFLICT (id) DO UPDATE SET time = :time, weekdays = :weekdays`,
          {
            id,
            targetType: target.type,
            targetId: target.type === 'wordOfDay' ? null : target.id,
            time,
            weekdays: JSON.stringify(weekdays),
          },
        );
        return 'saved';
      }),

    deleteReminder: async (reminderId) => {
      await database.run('DELETE FROM reminders WHERE id = ?', [reminderId]);
    },
  };
}
