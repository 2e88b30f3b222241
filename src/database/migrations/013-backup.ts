import type { Migration } from './Migration';

export const backupMigration: Migration = {
  name: 'backup',
  sql: `
    CREATE TABLE backup_status (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      last_backup_at TEXT,
      reminder_dismissed_at TEXT
    ) STRICT;

    -- A restore or erase writes this row in its transaction, and deletes it once the state that lives
    -- outside SQLite has been replaced too. settings is a JSON object.
    CREATE TABLE pending_external_state (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      settings TEXT NOT NULL,
      group_user_id TEXT
    ) STRICT;
  `,
};
