import { create } from 'zustand';

import {
  INITIAL_LOCK_STATE,
  type LockEvent,
  type LockState,
  reduceLockState,
} from '../domain/lock/lockRules';

/** Never persisted: every process starts locked. */
export const useLockStore = create<LockState>(() => INITIAL_LOCK_STATE);

export function dispatchLockEvent(event: LockEvent): void {
  useLockStore.setState((state) => reduceLockState(state, event));
}
