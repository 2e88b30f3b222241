import type { Migration } from './Migration';

export const noteFingerprintsMigration: Migration = {
  name: 'noteFingerprints',
  sql: `
    CREATE TABLE note_fingerprints (
      note_id TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
      shingle_count INTEGER NOT NULL,
      histogram TEXT NOT NULL
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX note_fingerprints_by_size ON note_fingerprints (shingle_count, histogram);
  `,
};
