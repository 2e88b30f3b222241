/** The posts that are neither removed nor by a hidden member. `is_new` marks another member's unseen post. */
export const VISIBLE_POSTS = `(
  SELECT post.group_id, post.day_index,
    post.member_id <> owner.member_id AND post.created_at > coalesce(state.last_seen_at, '') AS is_new
  FROM group_posts AS post
  JOIN groups AS owner ON owner.id = post.group_id
  LEFT JOIN group_day_states AS state ON state.group_id = post.group_id AND state.day_index = post.day_index
  WHERE NOT post.is_removed AND NOT EXISTS (
    SELECT 1 FROM group_hidden_members AS hidden
    WHERE hidden.group_id = post.group_id AND hidden.member_id = post.member_id
  )
)`;

/** The days that the other current members have read. */
export const OTHER_READERS = `(
  SELECT progress.group_id, progress.day_index, progress.member_id, progress.read_at
  FROM group_progress AS progress
  JOIN groups AS owner ON owner.id = progress.group_id
  JOIN group_members AS member ON member.group_id = progress.group_id AND member.member_id = progress.member_id
  WHERE progress.read_at IS NOT NULL AND NOT member.has_left AND progress.member_id <> owner.member_id
)`;
