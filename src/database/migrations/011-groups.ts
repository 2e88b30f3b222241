import type { Migration } from './Migration';

export const groupsMigration: Migration = {
  name: 'groups',
  sql: 'SELECT 1',
};
