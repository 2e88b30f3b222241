import { createGroupDayRepository } from '../../database/groups/createGroupDayRepository';
import { createGroupRepository } from '../../database/groups/createGroupRepository';
import type { AppServices } from '../../device/AppServices';
import { createGroupQueueStore, type QueueStorage } from '../../stores/createGroupQueueStore';
import { createRepositoryContext } from '../createRepositoryContext';
import { createGroupApi } from './createGroupApi';
import { GroupApiError } from './GroupApiError';
import { createGroupCommands, type GroupCommands } from './createGroupCommands';
import { createGroupIdentity } from './createGroupIdentity';
import type { GroupListener } from './GroupListener';
import { createGroupQueries, type GroupQueries } from './createGroupQueries';
import { createGroupSync } from './createGroupSync';
import { createLocalGroupState } from './createLocalGroupState';
import { createQueueRunner, scheduleTimeout, type ScheduleTask } from './createQueueRunner';

export interface GroupService extends GroupQueries, GroupCommands {
  /** Repairs the groups' plans and starts sending the queue. `onChange` follows every write until `stopSync`. */
  startSync(onChange?: GroupListener['onChange']): Promise<void>;
  stopSync(): void;
  /** Tries every pending action now, and resolves when each is settled or waiting for its retry. */
  flushQueue(): Promise<void>;
  /** Resolves with false when the server is unreachable. */
  pollGroup(groupId: string): Promise<boolean>;
  /** The identity for a backup. Null before the first group request. */
  getUserId(): Promise<string | null>;
  /** For after a restore or an erase: clears the queue and replaces the identity. Idempotent. */
  resetGroups(userId: string | null): Promise<void>;
}

interface GroupServiceOptions {
  queueStorage: QueueStorage;
  onError: GroupListener['onError'];
  scheduleTask?: ScheduleTask;
}

/** An app has one instance, since it owns the queue. Without `apiBaseUrl` it sends nothing. */
export function createGroupService(
  services: AppServices,
  { queueStorage, onError, scheduleTask = scheduleTimeout }: GroupServiceOptions,
): GroupService {
  let changeListener: GroupListener['onChange'] | undefined;
  const listener: GroupListener = { onError, onChange: (resources) => changeListener?.(resources) };
  const context = createRepositoryContext(services);
  const identity = createGroupIdentity(services.secureStorage, services.randomSource);
  const queue = createGroupQueueStore(queueStorage);
  const state = createLocalGroupState(createGroupRepository(context), queue, listener);
  const sync = createGroupSync(createGroupApi(services.apiBaseUrl ?? '', identity), state, listener);
  const runner = createQueueRunner(queue, sync, listener, scheduleTask);
  const isAvailable = services.apiBaseUrl !== null;

  async function flushQueue(): Promise<void> {
    const groupIds = new Set((await queue.getActions()).map((action) => action.groupId));
    await Promise.all([...groupIds].map(runner.flushGroup));
  }

  return {
    ...createGroupQueries(state, createGroupDayRepository(context)),
    ...createGroupCommands(context, state, runner),
    flushQueue,
    getUserId: identity.findUserId,

    stopSync() {
      changeListener = undefined;
      runner.setEnabled(false);
    },

    async startSync(onChange) {
      changeListener = onChange;
      runner.setEnabled(isAvailable);
      await state.refreshPlans();
      await flushQueue();
    },

    async pollGroup(groupId) {
      if (!isAvailable) return false;
      try {
        await sync.pullChanges(groupId);
        return true;
      } catch (error) {
        if (error instanceof GroupApiError) return false;
        throw error;
      }
    },

    async resetGroups(userId) {
      await queue.clearActions();
      await identity.replaceUserId(userId);
      await state.refreshPlans();
      listener.onChange(['groups']);
    },
  };
}
