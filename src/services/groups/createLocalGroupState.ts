import { Mutex } from 'async-mutex';

import type { GroupRepository } from '../../database/groups/createGroupRepository';
import { applyGroupActions } from '../../domain/groups/applyGroupActions';
import type { Group } from '../../models/Group';
import type { GroupQueueStore } from '../../stores/createGroupQueueStore';
import type { GroupListener } from './GroupListener';

/**
 * The groups on this device: confirmed rows in SQLite, and the queue in AsyncStorage. A confirmed change is
 * stored before its action leaves the queue, and a read takes the queue first, so no change is ever in neither.
 */
export interface LocalGroupState {
  repository: GroupRepository;
  queue: GroupQueueStore;
  listGroups(): Promise<Group[]>;
  findGroup(groupId: string): Promise<Group | null>;
  /** Runs one write at a time, refreshes the plan if `write` resolves with true, and notifies the listener. */
  writeGroup(groupId: string, write: () => Promise<boolean>): Promise<void>;
  /** Repairs the plans after a process termination between a write and its refresh, or after a restore. */
  refreshPlans(): Promise<void>;
}

export function createLocalGroupState(
  repository: GroupRepository,
  queue: GroupQueueStore,
  listener: GroupListener,
): LocalGroupState {
  const mutex = new Mutex();

  async function listGroups(): Promise<Group[]> {
    const actions = await queue.getActions();
    return applyGroupActions(await repository.listGroups(), actions);
  }

  async function findGroup(groupId: string): Promise<Group | null> {
    const actions = (await queue.getActions()).filter((action) => action.groupId === groupId);
    const confirmedGroup = await repository.findGroup(groupId);
    return applyGroupActions(confirmedGroup ? [confirmedGroup] : [], actions)[0] ?? null;
  }

  async function refreshPlan(groupId: string): Promise<void> {
    try {
      const group = await findGroup(groupId);
      const hasPlan =
        group && group.days.length > 0 && group.status !== 'failed' && group.status !== 'leaving';
      if (hasPlan) await repository.savePlan(group);
      else await repository.deletePlan(groupId);
      listener.onChange(['groups', 'plans', 'reminders']);
    } catch (error) {
      // The write itself is stored, so a rejection would invite the user to repeat it.
      listener.onError(error, 'Your group’s plan couldn’t be updated. Check your phone’s storage.');
      listener.onChange(['groups']);
    }
  }

  return {
    repository,
    queue,
    listGroups,
    findGroup,
    writeGroup: (groupId, write) =>
      mutex.runExclusive(async () => {
        if (await write()) await refreshPlan(groupId);
        else listener.onChange(['groups']);
      }),
    refreshPlans: () =>
      mutex.runExclusive(async () => {
        const groupIds = (await listGroups()).map((group) => group.id);
        for (const groupId of new Set([...groupIds, ...(await repository.listPlanIds())]))
          await refreshPlan(groupId);
      }),
  };
}
