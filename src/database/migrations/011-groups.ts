import type { Migration } from './Migration';

export const groupsMigration: Migration = {
  name: 'groups',
  sql: `
    -- These four tables hold only what the server confirmed; pending changes are in the group queue.
    -- id is local, because a group created offline has no code yet. days is a JSON array.
    CREATE TABLE groups (
      id TEXT PRIMARY KEY,
      code TEXT NOT NULL UNIQUE,
      access TEXT NOT NULL CHECK (access IN ('member', 'removed', 'deleted')),
      member_id TEXT NOT NULL,
      creator_id TEXT NOT NULL,
      cursor TEXT NOT NULL,
      title TEXT NOT NULL,
      days TEXT NOT NULL
    ) STRICT;

    CREATE TABLE group_members (
      group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
      member_id TEXT NOT NULL,
      display_name TEXT NOT NULL,
      joined_at TEXT NOT NULL,
      has_left INTEGER NOT NULL CHECK (has_left IN (0, 1)),
      PRIMARY KEY (group_id, member_id)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE group_progress (
      group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
      day_index INTEGER NOT NULL,
      member_id TEXT NOT NULL,
      read_at TEXT,
      PRIMARY KEY (group_id, day_index, member_id)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE group_posts (
      group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
      id TEXT NOT NULL,
      day_index INTEGER NOT NULL,
      member_id TEXT NOT NULL,
      parent_id TEXT,
      kind TEXT NOT NULL CHECK (kind IN ('comment', 'encouragement')),
      created_at TEXT NOT NULL,
      is_removed INTEGER NOT NULL CHECK (is_removed IN (0, 1)),
      text TEXT NOT NULL,
      PRIMARY KEY (group_id, id)
    ) STRICT;
    CREATE INDEX group_posts_by_day ON group_posts (group_id, day_index, created_at, member_id, is_removed);

    CREATE TABLE group_hidden_members (
      group_id TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
      member_id TEXT NOT NULL,
      PRIMARY KEY (group_id, member_id)
    ) STRICT, WITHOUT ROWID;

    -- group_id has no foreign key: a draft in a pending group precedes its row in groups.
    -- last_seen_at is the server's created_at of the newest post that was on screen.
    CREATE TABLE group_day_states (
      group_id TEXT NOT NULL,
      day_index INTEGER NOT NULL,
      last_seen_at TEXT NOT NULL DEFAULT '',
      draft_text TEXT NOT NULL DEFAULT '',
      PRIMARY KEY (group_id, day_index)
    ) STRICT, WITHOUT ROWID;
  `,
};
