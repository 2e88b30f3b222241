import type { Migration } from './Migration';

export const searchMigration: Migration = {
  name: 'search',
  sql: 'SELECT 1',
};
