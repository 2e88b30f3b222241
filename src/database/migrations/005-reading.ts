import type { Migration } from './Migration';

export const readingMigration: Migration = {
  name: 'reading',
  sql: 'SELECT 1',
};
