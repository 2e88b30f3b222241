import type { Migration } from './Migration';

export const followUpsMigration: Migration = {
  name: 'followUps',
  sql: `
    -- One row per item that was ever shown; the row whose last_shown_date is today is the day's choice.
    -- item_id has no foreign key, so that deleting the chosen item does not permit a second choice that day.
    CREATE TABLE follow_ups (
      item_kind TEXT NOT NULL CHECK (item_kind IN ('note', 'study', 'prayer')),
      item_id TEXT NOT NULL,
      last_shown_date TEXT NOT NULL,
      last_opened_at TEXT,
      snooze_end_date TEXT,
      is_muted INTEGER NOT NULL DEFAULT 0 CHECK (is_muted IN (0, 1)),
      PRIMARY KEY (item_kind, item_id)
    ) STRICT, WITHOUT ROWID;
    CREATE UNIQUE INDEX follow_ups_by_shown_date ON follow_ups (last_shown_date);
  `,
};
