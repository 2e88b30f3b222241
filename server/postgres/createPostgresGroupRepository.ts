import type { GroupRepository } from '../groups/GroupRepository';
import type { GroupAccess, GroupChanges, PlanRecord } from '../groups/records';
import { createGroupTransaction } from './createGroupTransaction';
import type { PostgresDatabase, RunQuery } from './createPostgresDatabase';
import {
  SELECT_ACCESS,
  SELECT_MEMBERS,
  SELECT_PLANS,
  SELECT_POSTS,
  SELECT_PROGRESS,
} from './selectStatements';

const CHANGED_ROWS = 'WHERE code = $1 AND updated_at > $2';

async function readChanges(runQuery: RunQuery, code: string, since: Date): Promise<GroupChanges | null> {
  const [group] = await runQuery<Pick<GroupChanges, 'updatedAt'>>(
    'getUpdatedAt',
    'SELECT updated_at AS "updatedAt" FROM groups WHERE code = $1',
    [code],
  );
  if (!group) return null;
  const values = [code, since];
  const [plan = null] = await runQuery<PlanRecord>(
    'findChangedPlan',
    `${SELECT_PLANS} WHERE code = $1 AND plan_updated_at > $2`,
    values,
  );
  return {
    updatedAt: group.updatedAt,
    plan,
    members: await runQuery(
      'listChangedMembers',
      `${SELECT_MEMBERS} ${CHANGED_ROWS} ORDER BY joined_at`,
      values,
    ),
    progress: await runQuery('listChangedProgress', `${SELECT_PROGRESS} ${CHANGED_ROWS}`, values),
    posts: await runQuery('listChangedPosts', `${SELECT_POSTS} ${CHANGED_ROWS} ORDER BY created_at`, values),
  };
}

export function createPostgresGroupRepository(database: PostgresDatabase): GroupRepository {
  return {
    async checkHealth() {
      await database.runQuery('checkHealth', 'SELECT 1');
    },

    async findCode(idempotencyHash) {
      const [group] = await database.runQuery<{ code: string }>(
        'findCode',
        'SELECT code FROM groups WHERE idempotency_hash = $1',
        [idempotencyHash],
      );
      return group?.code ?? null;
    },

    insertGroup: ({ code, idempotencyHash, plan, creator }) =>
      database.runTransaction('READ COMMITTED', async (runQuery) => {
        const insertedRows = await runQuery(
          'insertGroup',
          `INSERT INTO groups (code, idempotency_hash, title, creator_id, days, updated_at, plan_updated_at)
           VALUES ($1, $2, $3, $4, $5, $6, $6)
           ON CONFLICT DO NOTHING
           RETURNING code`,
          [code, idempotencyHash, plan.title, plan.creatorId, JSON.stringify(plan.days), plan.updatedAt],
        );
        if (insertedRows.length === 0) return false;
        await createGroupTransaction(runQuery, code).saveMember(creator);
        return true;
      }),

    async findAccess(code, userHash) {
      const [access] = await database.runQuery<GroupAccess>('findAccess', SELECT_ACCESS, [code, userHash]);
      return access ?? null;
    },

    readChanges: (code, since) =>
      database.runTransaction('REPEATABLE READ READ ONLY', (runQuery) => readChanges(runQuery, code, since)),

    listPosts: (code, dayIndex) =>
      database.runQuery(
        'listPosts',
        `${SELECT_POSTS} WHERE code = $1 AND day_index = $2 ORDER BY created_at`,
        [code, dayIndex],
      ),

    lockGroup: (code, task) =>
      database.runTransaction('READ COMMITTED', async (runQuery) => {
        // A statement of its own, so that the task's reads see what the lock's previous holder committed.
        await runQuery('lockGroup', 'SELECT FROM groups WHERE code = $1 FOR UPDATE', [code]);
        return task(createGroupTransaction(runQuery, code));
      }),
  };
}
