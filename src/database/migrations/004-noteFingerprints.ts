import type { Migration } from './Migration';

export const noteFingerprintsMigration: Migration = {
  name: 'noteFingerprints',
  sql: 'SELECT 1',
};
