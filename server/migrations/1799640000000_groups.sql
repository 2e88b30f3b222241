-- Up Migration

-- A write locks its row in groups and stamps updated_at there and on every row that it changes.
CREATE TABLE groups (
  code text COLLATE "C" PRIMARY KEY CHECK (code ~ '^[A-HJ-NP-Z2-9]{6}$'),
  creator_id uuid NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  plan_updated_at timestamptz(3) NOT NULL CHECK (plan_updated_at <= updated_at),
  idempotency_hash text UNIQUE CHECK (char_length(idempotency_hash) = 64),
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 80),
  day_count smallint NOT NULL GENERATED ALWAYS AS (jsonb_array_length(days)) STORED
    CHECK (day_count BETWEEN 1 AND 400),
  days jsonb NOT NULL
) WITH (fillfactor = 80);

CREATE TABLE group_members (
  code text COLLATE "C" NOT NULL REFERENCES groups ON DELETE CASCADE,
  member_id uuid NOT NULL,
  user_hash text COLLATE "C" NOT NULL CHECK (char_length(user_hash) = 64),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 30),
  status text NOT NULL CHECK (status IN ('active', 'left', 'removed')),
  joined_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (code, member_id),
  UNIQUE (code, user_hash)
);

ALTER TABLE groups ADD FOREIGN KEY (code, creator_id) REFERENCES group_members DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE group_progress (
  code text COLLATE "C" NOT NULL,
  member_id uuid NOT NULL,
  day_index smallint NOT NULL CHECK (day_index BETWEEN 0 AND 399),
  read_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (code, member_id, day_index),
  FOREIGN KEY (code, member_id) REFERENCES group_members ON DELETE CASCADE
);
CREATE INDEX group_progress_by_update ON group_progress (code, updated_at);

CREATE TABLE group_posts (
  id uuid PRIMARY KEY,
  code text COLLATE "C" NOT NULL,
  day_index smallint NOT NULL CHECK (day_index BETWEEN 0 AND 399),
  member_id uuid NOT NULL,
  parent_id uuid CHECK (parent_id <> id),
  kind text NOT NULL CHECK (kind IN ('comment', 'encouragement')),
  removed boolean NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 1000 AND removed = (text = '')),
  UNIQUE (code, day_index, id),
  FOREIGN KEY (code, member_id) REFERENCES group_members ON DELETE CASCADE,
  FOREIGN KEY (code, day_index, parent_id) REFERENCES group_posts (code, day_index, id) ON DELETE CASCADE
);
CREATE INDEX group_posts_by_update ON group_posts (code, updated_at);
-- Without these two, the cascades that delete a group take time quadratic in its size.
CREATE INDEX group_posts_by_member ON group_posts (code, member_id);
CREATE INDEX group_posts_by_parent ON group_posts (parent_id) WHERE parent_id IS NOT NULL;

-- The layout that rate-limiter-flexible's RateLimiterPostgres requires. Counters need not survive a crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, group_posts, group_progress, group_members, groups;
