import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { groupActionSchema, type GroupAction } from '../models/GroupAction';

const STORAGE_KEY = 'sheaf.groupQueue';

export type QueueStorage = Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;

/** Unlike the settings store, it publishes a change only once it is stored, so nothing unsaved is ever sent. */
export interface GroupQueueStore {
  /** Oldest first. */
  getActions(): Promise<readonly GroupAction[]>;
  updateActions(update: (actions: readonly GroupAction[]) => readonly GroupAction[]): Promise<void>;
  clearActions(): Promise<void>;
}

interface Queue {
  actions: readonly GroupAction[];
  /** Entries that this version can't read. They are written back, and don't block the others. */
  invalidEntries: unknown[];
}

function parseQueue(storedJson: string | null): Queue {
  const actions: GroupAction[] = [];
  const invalidEntries: unknown[] = [];
  for (const entry of z.array(z.unknown()).parse(JSON.parse(storedJson ?? '[]'))) {
    const action = groupActionSchema.safeParse(entry).data;
    if (action) actions.push(action);
    else invalidEntries.push(entry);
  }
  return { actions, invalidEntries };
}

export function createGroupQueueStore(storage: QueueStorage): GroupQueueStore {
  const mutex = new Mutex();
  let loadedQueue: Queue | undefined;

  async function loadQueue(): Promise<Queue> {
    loadedQueue ??= parseQueue(await storage.getItem(STORAGE_KEY));
    return loadedQueue;
  }

  async function saveQueue(queue: Queue): Promise<void> {
    await storage.setItem(STORAGE_KEY, JSON.stringify([...queue.invalidEntries, ...queue.actions]));
    loadedQueue = queue;
  }

  return {
    getActions: () => mutex.runExclusive(async () => (await loadQueue()).actions),
    updateActions: (update) =>
      mutex.runExclusive(async () => {
        const queue = await loadQueue();
        await saveQueue({ ...queue, actions: update(queue.actions) });
      }),
    clearActions: () => mutex.runExclusive(() => saveQueue({ actions: [], invalidEntries: [] })),
  };
}
