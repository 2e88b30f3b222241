import type { Migration } from './Migration';

export const followUpsMigration: Migration = {
  name: 'followUps',
  sql: 'SELECT 1',
};
