import type { Migration } from './Migration';

export const prayersMigration: Migration = {
  name: 'prayers',
  sql: 'SELECT 1',
};
