import { Mutex } from 'async-mutex';

import type { RandomSource } from '../../device/RandomSource';
import type { SecureStorage } from '../../device/SecureStorage';

const STORAGE_KEY = 'groupUserId';

export interface GroupIdentity {
  /** Null before the first group request. */
  findUserId(): Promise<string | null>;
  getOrCreateUserId(): Promise<string>;
  /** Null deletes the identity. */
  replaceUserId(userId: string | null): Promise<void>;
}

export function createGroupIdentity(secureStorage: SecureStorage, randomSource: RandomSource): GroupIdentity {
  // Two groups can send their first request at once, and must not create two identities.
  const mutex = new Mutex();

  return {
    findUserId: () => mutex.runExclusive(() => secureStorage.getItem(STORAGE_KEY)),
    getOrCreateUserId: () =>
      mutex.runExclusive(async () => {
        const storedUserId = await secureStorage.getItem(STORAGE_KEY);
        if (storedUserId) return storedUserId;
        const userId = randomSource.createId();
        await secureStorage.setItem(STORAGE_KEY, userId);
        return userId;
      }),
    replaceUserId: (userId) =>
      mutex.runExclusive(() =>
        userId ? secureStorage.setItem(STORAGE_KEY, userId) : secureStorage.deleteItem(STORAGE_KEY),
      ),
  };
}
