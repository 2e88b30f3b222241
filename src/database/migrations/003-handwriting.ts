import type { Migration } from './Migration';

export const handwritingMigration: Migration = {
  name: 'handwriting',
  sql: `
    -- 'added' and 'erased' are draft changes. note_id has no foreign key: a new note's strokes precede its row in notes.
    CREATE TABLE note_strokes (
      id TEXT PRIMARY KEY,
      note_id TEXT NOT NULL,
      sequence INTEGER NOT NULL,
      state TEXT NOT NULL CHECK (state IN ('saved', 'added', 'erased')),
      page_index INTEGER NOT NULL CHECK (page_index >= 0),
      color TEXT NOT NULL,
      width TEXT NOT NULL,
      points TEXT NOT NULL
    ) STRICT;
    CREATE INDEX note_strokes_by_note ON note_strokes (note_id, page_index, sequence);
    CREATE INDEX note_strokes_in_draft ON note_strokes (note_id) WHERE state <> 'saved';

    CREATE TRIGGER notes_delete_strokes AFTER DELETE ON notes BEGIN
      DELETE FROM note_strokes WHERE note_id = old.id;
    END;

    CREATE TABLE note_thumbnails (
      note_id TEXT PRIMARY KEY REFERENCES notes (id) ON DELETE CASCADE,
      thumbnail TEXT NOT NULL
    ) STRICT;
  `,
};
