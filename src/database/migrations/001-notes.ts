import type { Migration } from './Migration';

export const notesMigration: Migration = {
  name: 'notes',
  sql: `
    CREATE TABLE folders (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      name_key TEXT NOT NULL UNIQUE,
      created_at TEXT NOT NULL
    ) STRICT;

    CREATE TABLE series (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      created_at TEXT NOT NULL
    ) STRICT;
    CREATE INDEX series_by_creation ON series (created_at, id);

    -- refs, passages and themes are JSON arrays. body is last so that list queries skip its overflow pages.
    CREATE TABLE notes (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('typed', 'handwritten')),
      title TEXT NOT NULL,
      speaker TEXT NOT NULL,
      speaker_key TEXT NOT NULL,
      church TEXT NOT NULL,
      date TEXT NOT NULL,
      refs TEXT NOT NULL,
      passages TEXT NOT NULL,
      themes TEXT NOT NULL,
      folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
      series_id TEXT REFERENCES series (id) ON DELETE SET NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      deleted_at TEXT,
      excerpt TEXT NOT NULL,
      lesson_text TEXT NOT NULL,
      body TEXT NOT NULL
    ) STRICT;
    CREATE INDEX notes_by_date ON notes (date, created_at, id) WHERE deleted_at IS NULL;
    CREATE INDEX notes_by_folder ON notes (folder_id, date, created_at, id);
    CREATE INDEX notes_by_series ON notes (series_id, date, created_at);
    CREATE INDEX notes_by_speaker ON notes (speaker_key, date) WHERE deleted_at IS NULL;
    CREATE INDEX notes_with_lesson ON notes (date, created_at) WHERE deleted_at IS NULL AND lesson_text <> '';
    CREATE INDEX notes_in_trash ON notes (deleted_at) WHERE deleted_at IS NOT NULL;

    CREATE TABLE note_refs (
      note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
      book INTEGER NOT NULL,
      chapter INTEGER NOT NULL,
      verse_start INTEGER NOT NULL,
      verse_end INTEGER NOT NULL,
      source TEXT NOT NULL CHECK (source IN ('passage', 'body')),
      PRIMARY KEY (note_id, book, chapter, verse_start, verse_end)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX note_refs_by_chapter ON note_refs (book, chapter, source);

    CREATE TABLE note_themes (
      note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
      theme_key TEXT NOT NULL,
      theme TEXT NOT NULL,
      PRIMARY KEY (note_id, theme_key)
    ) STRICT, WITHOUT ROWID;
    CREATE INDEX note_themes_by_theme ON note_themes (theme_key, theme);

    -- note_id has no foreign key: the draft of a new note precedes its row in notes.
    CREATE TABLE note_drafts (
      note_id TEXT PRIMARY KEY,
      date TEXT NOT NULL,
      folder_id TEXT REFERENCES folders (id) ON DELETE SET NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      content TEXT NOT NULL
    ) STRICT;
    CREATE INDEX note_drafts_by_date ON note_drafts (date, created_at, note_id);

    CREATE TRIGGER notes_delete_draft AFTER DELETE ON notes BEGIN
      DELETE FROM note_drafts WHERE note_id = old.id;
    END;
  `,
};
