import type { Migration } from './Migration';

export const readingMigration: Migration = {
  name: 'reading',
  sql: `
    -- A highlight has no version column: every Bible version shows it.
    CREATE TABLE highlights (
      id TEXT PRIMARY KEY,
      book INTEGER NOT NULL CHECK (book BETWEEN 1 AND 66),
      chapter INTEGER NOT NULL CHECK (chapter >= 1),
      verse INTEGER NOT NULL CHECK (verse >= 1),
      color TEXT NOT NULL CHECK (color IN ('yellow', 'green', 'blue', 'pink', 'purple')),
      created_at TEXT NOT NULL,
      UNIQUE (book, chapter, verse)
    ) STRICT;
    CREATE INDEX highlights_by_color ON highlights (color, book, chapter, verse);

    -- One row per local date and chapter that was read. Paging past a chapter writes no row.
    CREATE TABLE reading_days (
      day TEXT NOT NULL,
      book INTEGER NOT NULL,
      chapter INTEGER NOT NULL,
      duration_seconds INTEGER NOT NULL CHECK (duration_seconds > 0),
      PRIMARY KEY (day, book, chapter)
    ) STRICT, WITHOUT ROWID;
  `,
};
