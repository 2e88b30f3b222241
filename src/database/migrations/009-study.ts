import type { Migration } from './Migration';

export const studyMigration: Migration = {
  name: 'study',
  sql: 'SELECT 1',
};
