import type { Migration } from './Migration';

export const remindersMigration: Migration = {
  name: 'reminders',
  sql: `
    -- time is local HH:mm. weekdays is a JSON array of 0 (Sunday) to 6 (Saturday).
    CREATE TABLE reminders (
      id TEXT PRIMARY KEY,
      target_type TEXT NOT NULL CHECK (target_type IN ('prayer', 'wordOfDay', 'plan')),
      target_id TEXT,
      time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
      weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
      CHECK ((target_type = 'wordOfDay') = (target_id IS NULL))
    ) STRICT;
    CREATE INDEX reminders_by_target ON reminders (target_type, target_id, time);

    CREATE TRIGGER reminders_end_with_prayer AFTER UPDATE OF status, deleted_at ON prayers
    WHEN new.status <> 'active' OR new.deleted_at IS NOT NULL
    BEGIN
      DELETE FROM reminders WHERE target_type = 'prayer' AND target_id = new.id;
    END;
  `,
};
