import type { Migration } from './Migration';

export const backupMigration: Migration = {
  name: 'backup',
  sql: 'SELECT 1',
};
