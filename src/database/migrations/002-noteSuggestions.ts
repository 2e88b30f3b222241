import type { Migration } from './Migration';

export const noteSuggestionsMigration: Migration = {
  name: 'noteSuggestions',
  sql: `
    -- Derived from a note's speaker, passages and title. Notes that match share a key.
    CREATE TABLE note_match_keys (
      match_key TEXT NOT NULL,
      date TEXT NOT NULL,
      note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
      PRIMARY KEY (match_key, date, note_id)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX note_match_keys_by_note ON note_match_keys (note_id, match_key);

    CREATE TABLE declined_suggestions (
      note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('series', 'folder')),
      PRIMARY KEY (note_id, kind)
    ) STRICT, WITHOUT ROWID;
  `,
};
