import { create } from 'zustand';

export interface LockState {
  /** Independent of the app lock: unlocking the app does not unlock private prayers. */
  isPrivateUnlocked: boolean;
  /** Takes effect only while the app lock setting is on. */
  isAppLocked: boolean;
}

/** Never persisted: every process starts locked. */
export const useLockStore = create<LockState>(() => ({ isPrivateUnlocked: false, isAppLocked: true }));
