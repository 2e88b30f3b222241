import { Mutex } from 'async-mutex';

import { CREATE_FAILURE_MESSAGE, FAILURE_MESSAGES } from '../../domain/groups/groupMessages';
import { affectsPlan, failAction } from '../../domain/groups/queueRules';
import type { GroupAction, GroupFailure } from '../../models/GroupAction';
import type { GroupApi } from './createGroupApi';
import { GroupApiError } from './GroupApiError';
import type { GroupListener } from './GroupListener';
import type { LocalGroupState } from './createLocalGroupState';

/** Both methods reject only when a retry can succeed. */
export interface GroupSync {
  /** Fetches and stores what changed since the cursor. A group's fetches never overlap. */
  pullChanges(groupId: string): Promise<void>;
  /** Sends one action, and records it as confirmed or failed. */
  sendAction(action: GroupAction): Promise<void>;
}

function getFailure(error: unknown): GroupFailure | null {
  return error instanceof GroupApiError ? error.failure : null;
}

function isAccessFailure(error: unknown): boolean {
  return getFailure(error) === 'notMember' || getFailure(error) === 'groupNotFound';
}

export function createGroupSync(api: GroupApi, state: LocalGroupState, listener: GroupListener): GroupSync {
  const { repository, queue } = state;
  const pullMutexes = new Map<string, Mutex>();

  async function fetchChanges(groupId: string): Promise<void> {
    const syncState = await repository.findSyncState(groupId);
    if (!syncState) return;
    // The group can be left, erased or restored while the request is in flight.
    const writeIfCurrent = (write: () => Promise<boolean>): Promise<void> =>
      state.writeGroup(
        groupId,
        async () => (await repository.findSyncState(groupId))?.cursor === syncState.cursor && write(),
      );

    try {
      const snapshot = await api.getSnapshot(syncState.code, syncState.cursor);
      if (snapshot.cursor === syncState.cursor && syncState.access === 'member') return;
      await writeIfCurrent(async () => {
        await repository.saveSnapshot(groupId, snapshot);
        const hasOwnProgress = snapshot.progress.some(({ memberId }) => memberId === snapshot.memberId);
        return Boolean(snapshot.plan) || hasOwnProgress || syncState.access !== 'member';
      });
    } catch (error) {
      if (!isAccessFailure(error)) throw error;
      await writeIfCurrent(async () => {
        await repository.setAccess(groupId, getFailure(error) === 'notMember' ? 'removed' : 'deleted');
        return true;
      });
    }
  }

  function pullChanges(groupId: string): Promise<void> {
    const mutex = pullMutexes.get(groupId) ?? new Mutex();
    pullMutexes.set(groupId, mutex);
    return mutex.runExclusive(() => fetchChanges(groupId));
  }

  /** Does nothing when an erase or a restore has cleared the queue since the action was sent. */
  function settleAction(action: GroupAction, write: () => Promise<unknown>): Promise<void> {
    return state.writeGroup(action.groupId, async () => {
      if (!(await queue.getActions()).some(({ id }) => id === action.id)) return false;
      await write();
      return affectsPlan(action.change);
    });
  }

  async function performAction(action: GroupAction): Promise<void> {
    const { change, groupId } = action;
    const dequeueAction = (): Promise<void> =>
      queue.updateActions((actions) => actions.filter(({ id }) => id !== action.id));

    if (change.type === 'create' || change.type === 'join') {
      if (change.type === 'join') await api.joinGroup(change.code, change.displayName);
      const code = change.type === 'join' ? change.code : await api.createGroup(change.request, groupId);
      const snapshot = await api.getSnapshot(code);
      return settleAction(action, () => repository.saveSnapshot(groupId, snapshot).then(dequeueAction));
    }

    const syncState = await repository.findSyncState(groupId);
    if (change.type === 'leave') {
      // The retry of a leave whose response was lost gets 403 or 404, which is its intended result.
      await (syncState && api.sendChange(syncState, change))?.catch((error: unknown) => {
        if (!isAccessFailure(error)) throw error;
      });
      return settleAction(action, async () => {
        await repository.deleteGroup(groupId);
        await queue.updateActions((actions) =>
          actions.filter((other) => other.groupId !== groupId || (other.id !== action.id && !other.failure)),
        );
      });
    }

    if (!syncState) throw new GroupApiError(`No stored group ${groupId}`, 'groupNotFound');
    await api.sendChange(syncState, change);
    await pullChanges(groupId).catch((error: unknown) => {
      // The change was accepted, so a refused fetch must not fail it.
      throw getFailure(error) ? new GroupApiError(`Fetch after ${change.type} was refused`) : error;
    });
    await settleAction(action, dequeueAction);
  }

  return {
    pullChanges,
    async sendAction(action) {
      try {
        await performAction(action);
      } catch (error) {
        const failure = getFailure(error);
        if (!failure) throw error;
        await settleAction(action, () =>
          queue.updateActions((actions) => failAction(actions, action, failure)),
        );
        // The join form and the group's card show a failed join themselves.
        if (action.change.type === 'join') return;
        listener.onError(
          error,
          action.change.type === 'create' ? CREATE_FAILURE_MESSAGE : FAILURE_MESSAGES[failure],
        );
      }
    },
  };
}
