import type { Migration } from './Migration';

export const remindersMigration: Migration = {
  name: 'reminders',
  sql: 'SELECT 1',
};
