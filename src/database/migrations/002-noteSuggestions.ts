import type { Migration } from './Migration';

export const noteSuggestionsMigration: Migration = {
  name: 'noteSuggestions',
  sql: 'SELECT 1',
};
