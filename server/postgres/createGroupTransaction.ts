import type { QueryResultRow } from 'pg';

import type { GroupTransaction } from '../groups/GroupRepository';
import type { PlanRecord } from '../groups/records';
import type { RunQuery } from './createPostgresDatabase';
import {
  SELECT_ACCESS,
  SELECT_MEMBERS,
  SELECT_PLANS,
  SELECT_POSTS,
  SELECT_PROGRESS,
} from './selectStatements';

export function createGroupTransaction(runQuery: RunQuery, code: string): GroupTransaction {
  async function findRow<Row extends QueryResultRow>(...query: Parameters<RunQuery>): Promise<Row | null> {
    return (await runQuery<Row>(...query))[0] ?? null;
  }

  return {
    findAccess: (userHash) => findRow('findAccess', SELECT_ACCESS, [code, userHash]),

    async setUpdatedAt(updatedAt) {
      await runQuery('setUpdatedAt', 'UPDATE groups SET updated_at = $2 WHERE code = $1', [code, updatedAt]);
    },

    async getPlan() {
      const plan = await findRow<PlanRecord>('getPlan', `${SELECT_PLANS} WHERE code = $1`, [code]);
      if (!plan) throw new Error('getPlan requires an existing group');
      return plan;
    },

    async savePlan({ title, creatorId, days, updatedAt }) {
      await runQuery(
        'savePlan',
        'UPDATE groups SET title = $2, creator_id = $3, days = $4, plan_updated_at = $5 WHERE code = $1',
        [code, title, creatorId, JSON.stringify(days), updatedAt],
      );
    },

    findMemberByUser: (userHash) =>
      findRow('findMemberByUser', `${SELECT_MEMBERS} WHERE code = $1 AND user_hash = $2`, [code, userHash]),

    findMember: (memberId) =>
      findRow('findMember', `${SELECT_MEMBERS} WHERE code = $1 AND member_id = $2`, [code, memberId]),

    listActiveMembers: () =>
      runQuery(
        'listActiveMembers',
        `${SELECT_MEMBERS} WHERE code = $1 AND status = 'active' ORDER BY joined_at`,
        [code],
      ),

    async saveMember({ memberId, userHash, displayName, status, joinedAt, updatedAt }) {
      await runQuery(
        'saveMember',
        `INSERT INTO group_members (code, member_id, user_hash, display_name, status, joined_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (code, member_id)
         DO UPDATE SET display_name = $4, status = $5, joined_at = $6, updated_at = $7`,
        [code, memberId, userHash, displayName, status, joinedAt, updatedAt],
      );
    },

    findProgress: (memberId, dayIndex) =>
      findRow('findProgress', `${SELECT_PROGRESS} WHERE code = $1 AND member_id = $2 AND day_index = $3`, [
        code,
        memberId,
        dayIndex,
      ]),

    async saveProgress({ memberId, dayIndex, readAt, updatedAt }) {
      await runQuery(
        'saveProgress',
        `INSERT INTO group_progress (code, member_id, day_index, read_at, updated_at)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (code, member_id, day_index) DO UPDATE SET read_at = $4, updated_at = $5`,
        [code, memberId, dayIndex, readAt, updatedAt],
      );
    },

    findPost: (id) => findRow('findPost', `${SELECT_POSTS} WHERE id = $1`, [id]),

    async insertPost({ id, dayIndex, memberId, parentId, kind, text, removed, createdAt, updatedAt }) {
      const insertedRows = await runQuery(
        'insertPost',
        `INSERT INTO group_posts
           (id, code, day_index, member_id, parent_id, kind, text, removed, created_at, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT DO NOTHING
         RETURNING id`,
        [id, code, dayIndex, memberId, parentId, kind, text, removed, createdAt, updatedAt],
      );
      return insertedRows.length > 0;
    },

    async erasePost(id, updatedAt) {
      await runQuery(
        'erasePost',
        `UPDATE group_posts SET removed = true, text = '', updated_at = $3 WHERE code = $1 AND id = $2`,
        [code, id, updatedAt],
      );
    },

    async deleteGroup() {
      await runQuery('deleteGroup', 'DELETE FROM groups WHERE code = $1', [code]);
    },
  };
}
