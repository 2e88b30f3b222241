import type { Migration } from './Migration';

export const handwritingMigration: Migration = {
  name: 'handwriting',
  sql: 'SELECT 1',
};
