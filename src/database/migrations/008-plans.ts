import type { Migration } from './Migration';

export const plansMigration: Migration = {
  name: 'plans',
  sql: `
    -- A bundled plan's id is its kind. A row of kind 'group' mirrors the joined group with the same id.
    CREATE TABLE plans (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('starter', 'yearly', 'group')),
      title TEXT NOT NULL,
      start_date TEXT NOT NULL,
      counts_to_yearly INTEGER NOT NULL DEFAULT 0 CHECK (counts_to_yearly IN (0, 1)),
      created_at TEXT NOT NULL,
      CHECK (kind = 'group' OR id = kind)
    ) STRICT;

    -- refs is a JSON array. is_credited marks a yearly day whose read_at derives from other plans.
    CREATE TABLE plan_days (
      plan_id TEXT NOT NULL REFERENCES plans (id) ON DELETE CASCADE,
      day_index INTEGER NOT NULL,
      date TEXT NOT NULL,
      refs TEXT NOT NULL,
      read_at TEXT,
      is_credited INTEGER NOT NULL DEFAULT 0 CHECK (is_credited IN (0, 1)),
      PRIMARY KEY (plan_id, day_index)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX plan_days_by_date ON plan_days (date);
    CREATE INDEX plan_days_by_read_at ON plan_days (read_at) WHERE read_at IS NOT NULL;

    CREATE TRIGGER reminders_end_with_plan AFTER DELETE ON plans
    BEGIN
      DELETE FROM reminders WHERE target_type = 'plan' AND target_id = old.id;
    END;
  `,
};
