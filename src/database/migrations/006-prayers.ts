import type { Migration } from './Migration';

export const prayersMigration: Migration = {
  name: 'prayers',
  sql: `
    -- ref is a JSON VerseRef and themes a JSON array. date is the local date of created_at.
    -- last_interacted_at advances on every edit and on every day logged as prayed.
    CREATE TABLE prayers (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      ref TEXT,
      themes TEXT NOT NULL,
      is_private INTEGER NOT NULL CHECK (is_private IN (0, 1)),
      status TEXT NOT NULL CHECK (status IN ('active', 'answered', 'archived')),
      date TEXT NOT NULL,
      answered_date TEXT,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      last_interacted_at TEXT NOT NULL,
      deleted_at TEXT,
      answer_text TEXT NOT NULL,
      body TEXT NOT NULL,
      CHECK ((status = 'answered') = (answered_date IS NOT NULL))
    ) STRICT;
    CREATE INDEX prayers_by_status ON prayers (status, created_at, id) WHERE deleted_at IS NULL;
    CREATE INDEX prayers_by_answer ON prayers (status, answered_date, id) WHERE deleted_at IS NULL;
    CREATE INDEX prayers_private ON prayers (created_at, id) WHERE deleted_at IS NULL AND is_private = 1;
    CREATE INDEX prayers_in_trash ON prayers (deleted_at) WHERE deleted_at IS NOT NULL;

    CREATE TABLE prayer_logs (
      prayer_id TEXT NOT NULL REFERENCES prayers (id) ON DELETE CASCADE,
      day TEXT NOT NULL,
      PRIMARY KEY (prayer_id, day)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX prayer_logs_by_day ON prayer_logs (day);

    CREATE TABLE prayer_refs (
      prayer_id TEXT NOT NULL REFERENCES prayers (id) ON DELETE CASCADE,
      book INTEGER NOT NULL,
      chapter INTEGER NOT NULL,
      verse_start INTEGER NOT NULL,
      verse_end INTEGER NOT NULL,
      source TEXT NOT NULL CHECK (source IN ('passage', 'body')),
      PRIMARY KEY (prayer_id, book, chapter, verse_start, verse_end)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX prayer_refs_by_chapter ON prayer_refs (book, chapter);

    CREATE TABLE prayer_themes (
      prayer_id TEXT NOT NULL REFERENCES prayers (id) ON DELETE CASCADE,
      theme_key TEXT NOT NULL,
      theme TEXT NOT NULL,
      PRIMARY KEY (prayer_id, theme_key)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX prayer_themes_by_theme ON prayer_themes (theme_key);

    -- prayer_id has no foreign key: the draft of a new prayer precedes its row in prayers.
    -- is_private is 1 when the draft or its saved prayer is private. content is a JSON PrayerContent.
    CREATE TABLE prayer_drafts (
      prayer_id TEXT PRIMARY KEY,
      is_private INTEGER NOT NULL CHECK (is_private IN (0, 1)),
      updated_at TEXT NOT NULL,
      content TEXT NOT NULL
    ) STRICT;

    -- content is a JSON PrayerAnswer.
    CREATE TABLE prayer_answer_drafts (
      prayer_id TEXT PRIMARY KEY REFERENCES prayers (id) ON DELETE CASCADE,
      content TEXT NOT NULL
    ) STRICT;
  `,
};
