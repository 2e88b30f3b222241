// Each statement selects the fields of its type in groups/records.ts.

export const SELECT_PLANS = `
  SELECT title, creator_id AS "creatorId", days, plan_updated_at AS "updatedAt"
  FROM groups`;

export const SELECT_MEMBERS = `
  SELECT member_id AS "memberId", user_hash AS "userHash", display_name AS "displayName", status,
    joined_at AS "joinedAt", updated_at AS "updatedAt"
  FROM group_members`;

export const SELECT_PROGRESS = `
  SELECT member_id AS "memberId", day_index AS "dayIndex", read_at AS "readAt", updated_at AS "updatedAt"
  FROM group_progress`;

export const SELECT_POSTS = `
  SELECT id, code, day_index AS "dayIndex", member_id AS "memberId", parent_id AS "parentId", kind, text,
    removed, created_at AS "createdAt", updated_at AS "updatedAt"
  FROM group_posts`;

export const SELECT_ACCESS = `
  SELECT updated_at AS "updatedAt", creator_id AS "creatorId", day_count AS "dayCount",
    (SELECT member_id FROM group_members WHERE code = $1 AND user_hash = $2 AND status = 'active') AS "memberId"
  FROM groups
  WHERE code = $1`;
