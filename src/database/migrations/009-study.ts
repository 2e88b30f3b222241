import type { Migration } from './Migration';

export const studyMigration: Migration = {
  name: 'study',
  sql: `
    -- passages is a JSON array. date is the local date of started_at. reflection is empty until it is saved.
    -- plan_id has no foreign key: a reflection outlives its plan.
    CREATE TABLE study_sessions (
      id TEXT PRIMARY KEY,
      state TEXT NOT NULL CHECK (state IN ('running', 'reflecting', 'praying', 'done', 'abandoned')),
      date TEXT NOT NULL,
      started_at TEXT NOT NULL,
      minutes INTEGER CHECK (minutes > 0),
      passages TEXT NOT NULL,
      plan_id TEXT,
      plan_day_index INTEGER,
      should_block_apps INTEGER NOT NULL CHECK (should_block_apps IN (0, 1)),
      reflected_at TEXT,
      prayed_seconds INTEGER NOT NULL,
      updated_at TEXT NOT NULL,
      reflection_draft TEXT NOT NULL,
      reflection TEXT NOT NULL
    ) STRICT;
    CREATE INDEX study_sessions_by_date ON study_sessions (date, started_at);
    CREATE INDEX study_sessions_with_reflection ON study_sessions (date, started_at) WHERE reflection <> '';

    -- Every active row has the same key, so at most one exists.
    CREATE UNIQUE INDEX study_sessions_active ON study_sessions ((state IS NOT NULL))
      WHERE state IN ('running', 'reflecting', 'praying');
  `,
};
