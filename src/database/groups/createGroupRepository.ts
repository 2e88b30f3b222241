import type { Snapshot } from '../../../contract/responses';
import type { Timestamp } from '../../models/dates';
import type { Group, GroupAccess } from '../../models/Group';
import { deleteGroupPlan, saveGroupPlan } from '../plans/groupPlanMirror';
import type { RepositoryContext } from '../RepositoryContext';
import { saveSnapshot } from './saveSnapshot';
import { selectGroups } from './selectGroups';

export interface GroupSyncState {
  code: string;
  cursor: Timestamp;
  memberId: string;
  access: GroupAccess;
}

export interface GroupRepository {
  listGroups(): Promise<Group[]>;
  findGroup(groupId: string): Promise<Group | null>;
  findSyncState(groupId: string): Promise<GroupSyncState | null>;
  saveSnapshot(groupId: string, snapshot: Snapshot): Promise<void>;
  setAccess(groupId: string, access: GroupAccess): Promise<void>;
  setMemberHidden(groupId: string, memberId: string, isHidden: boolean): Promise<void>;
  /** Also deletes the group's drafts and its plan. */
  deleteGroup(groupId: string): Promise<void>;
  listPlanIds(): Promise<string[]>;
  /** Mirrors the group into the plan tables, which Today, Plans and the yearly credit read. */
  savePlan(group: Group): Promise<void>;
  deletePlan(groupId: string): Promise<void>;
}

export function createGroupRepository({ database, clock }: RepositoryContext): GroupRepository {
  return {
    listGroups: () => selectGroups(database, null),

    findGroup: async (groupId) => (await selectGroups(database, groupId))[0] ?? null,

    findSyncState: (groupId) =>
      database.getFirst('SELECT code, cursor, member_id AS memberId, access FROM groups WHERE id = ?', [
        groupId,
      ]),

    saveSnapshot: (groupId, snapshot) =>
      database.runTransaction((transaction) => saveSnapshot(transaction, groupId, snapshot)),

    async setAccess(groupId, access) {
      await database.run('UPDATE groups SET access = ? WHERE id = ?', [access, groupId]);
    },

    async setMemberHidden(groupId, memberId, isHidden) {
      await database.run(
        isHidden
          ? 'INSERT INTO group_hidden_members (group_id, member_id) VALUES (?, ?) ON CONFLICT DO NOTHING'
          : 'DELETE FROM group_hidden_members WHERE group_id = ? AND member_id = ?',
        [groupId, memberId],
      );
    },

    deleteGroup: (groupId) =>
      database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM groups WHERE id = ?', [groupId]);
        await transaction.run('DELETE FROM group_day_states WHERE group_id = ?', [groupId]);
        await deleteGroupPlan(transaction, groupId);
      }),

    async listPlanIds() {
      const rows = await database.getAll<{ id: string }>(`SELECT id FROM plans WHERE kind = 'group'`);
      return rows.map(({ id }) => id);
    },

    savePlan: ({ id, title, days }) =>
      database.runTransaction(async (transaction) => {
        // The server stamps a day when the request arrives, which after time offline is not when it was read.
        const rows = await transaction.getAll<{ day_index: number; read_at: Timestamp | null }>(
          'SELECT day_index, read_at FROM plan_days WHERE plan_id = ?',
          [id],
        );
        const localReadTimes = new Map(rows.map((row) => [row.day_index, row.read_at]));
        const planDays = days.map(({ index, date, refs, readAt }) => ({
          date,
          refs,
          readAt: readAt && (localReadTimes.get(index) ?? readAt),
        }));
        await saveGroupPlan(transaction, { id, title, days: planDays }, clock.getNow().toISOString());
      }),

    deletePlan: (groupId) => database.runTransaction((transaction) => deleteGroupPlan(transaction, groupId)),
  };
}
