import type { Migration } from './Migration';

export const plansMigration: Migration = {
  name: 'plans',
  sql: 'SELECT 1',
};
