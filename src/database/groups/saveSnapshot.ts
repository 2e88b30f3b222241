import type { Snapshot } from '../../../contract/responses';
import type { SqlExecutor } from '../../device/SqlDatabase';

/** Merges `snapshot` into the stored group. The first snapshot of a group must hold its plan. */
export async function saveSnapshot(
  transaction: SqlExecutor,
  groupId: string,
  snapshot: Snapshot,
): Promise<void> {
  const { plan, cursor, memberId } = snapshot;
  if (plan) {
    await transaction.run(
      `INSERT INTO groups (id, code, access, member_id, creator_id, cursor, title, days)
       VALUES (?, ?, 'member', ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         member_id = excluded.member_id, creator_id = excluded.creator_id,
         title = excluded.title, days = excluded.days`,
      [groupId, plan.code, memberId, plan.creatorId, cursor, plan.title, JSON.stringify(plan.days)],
    );
  }
  await transaction.run(`UPDATE groups SET access = 'member', cursor = ? WHERE id = ?`, [cursor, groupId]);

  // "WHERE true" keeps SQLite from parsing ON CONFLICT as a join constraint.
  await transaction.run(
    `INSERT INTO group_members (group_id, member_id, display_name, joined_at, has_left)
     SELECT ?, value ->> 'memberId', value ->> 'displayName', value ->> 'joinedAt', value ->> 'hasLeft'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET
       display_name = excluded.display_name, joined_at = excluded.joined_at, has_left = excluded.has_left`,
    [groupId, JSON.stringify(snapshot.members)],
  );
  await transaction.run(
    `INSERT INTO group_progress (group_id, day_index, member_id, read_at)
     SELECT ?, value ->> 'dayIndex', value ->> 'memberId', value ->> 'readAt'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET read_at = excluded.read_at`,
    [groupId, JSON.stringify(snapshot.progress)],
  );
  await transaction.run(
    `INSERT INTO group_posts (group_id, id, day_index, member_id, parent_id, kind, created_at, is_removed, text)
     SELECT ?, value ->> 'id', value ->> 'dayIndex', value ->> 'memberId', value ->> 'parentId',
       value ->> 'kind', value ->> 'createdAt', value ->> 'removed', value ->> 'text'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET is_removed = excluded.is_removed, text = excluded.text`,
    [groupId, JSON.stringify(snapshot.posts)],
  );
}
