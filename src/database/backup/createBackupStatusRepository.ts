import { subDays } from 'date-fns/subDays';

import type { Timestamp } from '../../models/dates';
import { type PrayerSources, readAccessiblePrayers } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';

export interface BackupStatusRepository {
  getLastBackupTime(): Promise<Timestamp | null>;
  recordBackup(createdAt: Timestamp): Promise<void>;
  /** Whether a change made since the last backup, and since the last dismissal, is 30 days old. A locked prayer's is ignored. */
  isReminderDue(): Promise<boolean>;
  dismissReminder(): Promise<void>;
}

const REMINDER_DELAY_DAYS = 30;

function createChangeQuery(sources: PrayerSources): string {
  const timeColumns = [
    ['notes', 'created_at'],
    ['notes', 'updated_at'],
    [sources.prayers, 'created_at'],
    [sources.prayers, 'last_interacted_at'],
    ['highlights', 'created_at'],
    ['study_sessions', 'reflected_at'],
    ['plan_days', 'read_at'],
  ];
  return timeColumns
    .map(([table, column]) => `SELECT 1 FROM ${table} WHERE ${column} > :startTime AND ${column} <= :endTime`)
    .join(' UNION ALL ');
}

export function createBackupStatusRepository(context: RepositoryContext): BackupStatusRepository {
  const { database, clock } = context;

  async function setTime(column: 'last_backup_at' | 'reminder_dismissed_at', time: Timestamp): Promise<void> {
    await database.run(
      `INSERT INTO backup_status (id, ${column}) VALUES (1, :time)
       ON CONFLICT (id) DO UPDATE SET ${column} = :time`,
      { time },
    );
  }

  return {
    async getLastBackupTime() {
      const row = await database.getFirst<{ last_backup_at: Timestamp | null }>(
        'SELECT last_backup_at FROM backup_status',
      );
      return row?.last_backup_at ?? null;
    },

    recordBackup: (createdAt) => setTime('last_backup_at', createdAt),

    async isReminderDue() {
      const row = await database.getFirst<{ start_time: string }>(`
        SELECT max(coalesce(last_backup_at, ''), coalesce(reminder_dismissed_at, '')) AS start_time
        FROM backup_status
      `);
      const startTime = row?.start_time ?? '';
      const endTime = subDays(clock.getNow(), REMINDER_DELAY_DAYS).toISOString();
      if (startTime >= endTime) return false;
      const change = await readAccessiblePrayers(context, (sources) =>
        database.getFirst(`${createChangeQuery(sources)} LIMIT 1`, { startTime, endTime }),
      );
      return change !== null;
    },

    dismissReminder: () => setTime('reminder_dismissed_at', clock.getNow().toISOString()),
  };
}
