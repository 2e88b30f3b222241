import type { AddPostRequest, CreateGroupRequest, EditPlanRequest } from '../../../contract/requests';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { canParticipate } from '../../domain/groups/groupRules';
import { affectsPlan, requeueActions } from '../../domain/groups/queueRules';
import type { GroupDayKey } from '../../models/Group';
import { groupActionSchema, type GroupAction, type GroupChange } from '../../models/GroupAction';
import type { LocalGroupState } from './createLocalGroupState';
import type { QueueRunner } from './createQueueRunner';

/** Each method resolves once the change is stored on this device, and doesn't wait for the server. */
export interface GroupCommands {
  /** Resolves with the group's id. */
  createGroup(request: CreateGroupRequest): Promise<string>;
  /** Resolves with the group's id, which is the existing one when this device already has the code. */
  joinGroup(code: string, displayName: string): Promise<string>;
  /** Renames this device's member in every current group. */
  setDisplayName(displayName: string): Promise<void>;
  editPlan(groupId: string, request: EditPlanRequest): Promise<void>;
  setDayRead(groupId: string, dayIndex: number, isRead: boolean): Promise<void>;
  /** Resolves with the post's id. */
  addPost(day: GroupDayKey, content: Omit<AddPostRequest, 'id'>): Promise<string>;
  removePost(groupId: string, postId: string): Promise<void>;
  removeMember(groupId: string, memberId: string): Promise<void>;
  leaveGroup(groupId: string): Promise<void>;
  /** Queues a failed action again, or without `actionId` every failed action of the group. */
  retryActions(groupId: string, actionId?: string): Promise<void>;
  discardAction(groupId: string, actionId: string): Promise<void>;
  /** Deletes a group that failed or that this device has no access to, without a request. */
  discardGroup(groupId: string): Promise<void>;
}

export function createGroupCommands(
  { clock, createId }: RepositoryContext,
  state: LocalGroupState,
  runner: QueueRunner,
): GroupCommands {
  async function updateQueue(
    groupId: string,
    isPlanAffected: boolean,
    update: (actions: readonly GroupAction[]) => readonly GroupAction[],
  ): Promise<void> {
    await state.writeGroup(groupId, () => state.queue.updateActions(update).then(() => isPlanAffected));
    void runner.flushGroup(groupId);
  }

  async function enqueueChange(groupId: string, change: GroupChange): Promise<void> {
    const queuedAt = clock.getNow().toISOString();
    // Parsing also drops every field that the contract doesn't name.
    const action = groupActionSchema.parse({ id: createId(), groupId, queuedAt, change, failure: null });
    const isSuperseded = (other: GroupAction): boolean =>
      other.groupId === groupId &&
      !!other.failure &&
      other.change.type === change.type &&
      change.type !== 'addPost';
    await updateQueue(groupId, affectsPlan(change), (actions) => [
      ...actions.filter((other) => !isSuperseded(other)),
      action,
    ]);
  }

  return {
    async createGroup(request) {
      const groupId = createId();
      await enqueueChange(groupId, { type: 'create', request });
      return groupId;
    },

    async joinGroup(code, displayName) {
      const groupId = (await state.listGroups()).find((group) => group.code === code)?.id ?? createId();
      await enqueueChange(groupId, { type: 'join', code, displayName });
      return groupId;
    },

    async setDisplayName(displayName) {
      for (const { id, members, ownMemberId } of (await state.listGroups()).filter(canParticipate)) {
        const isRenamed = members.find((member) => member.id === ownMemberId)?.displayName !== displayName;
        if (isRenamed) await enqueueChange(id, { type: 'rename', displayName });
      }
    },

    editPlan: (groupId, request) => enqueueChange(groupId, { type: 'editPlan', request }),
    setDayRead: (groupId, dayIndex, isRead) =>
      enqueueChange(groupId, { type: 'setDayRead', dayIndex, isRead }),

    async addPost({ groupId, dayIndex }, content) {
      const id = createId();
      await enqueueChange(groupId, { type: 'addPost', dayIndex, request: { ...content, id } });
      return id;
    },

    removePost: (groupId, postId) => enqueueChange(groupId, { type: 'removePost', postId }),
    removeMember: (groupId, memberId) => enqueueChange(groupId, { type: 'removeMember', memberId }),
    leaveGroup: (groupId) => enqueueChange(groupId, { type: 'leave' }),

    retryActions: (groupId, actionId) =>
      updateQueue(groupId, true, (actions) =>
        requeueActions(actions, (action) => (actionId ? action.id === actionId : action.groupId === groupId)),
      ),

    discardAction: (groupId, actionId) =>
      updateQueue(groupId, true, (actions) =>
        actions.filter((action) => action.id !== actionId || !action.failure),
      ),

    discardGroup: (groupId) =>
      state.writeGroup(groupId, async () => {
        await state.queue.updateActions((actions) => actions.filter((action) => action.groupId !== groupId));
        await state.repository.deleteGroup(groupId);
        return true;
      }),
  };
}
