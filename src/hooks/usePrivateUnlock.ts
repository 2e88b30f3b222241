import { dispatchLockEvent, useLockStore } from '../stores/lockStore';
import { type Authentication, useAuthentication } from './useAuthentication';

interface PrivateUnlock {
  /** Authenticates unless already unlocked, and then calls `onUnlocked`. */
  unlockPrivatePrayers(onUnlocked?: () => void): void;
  authentication: Authentication;
}

export function useIsPrivateUnlocked(): boolean {
  return useLockStore((state) => state.isPrivateUnlocked);
}

export function lockPrivatePrayers(): void {
  dispatchLockEvent({ type: 'privateLocked' });
}

export function usePrivateUnlock(): PrivateUnlock {
  const authentication = useAuthentication();

  function unlockPrivatePrayers(onUnlocked?: () => void): void {
    if (useLockStore.getState().isPrivateUnlocked) return onUnlocked?.();
    authentication.requireAuthentication('Unlock private prayers', () => {
      dispatchLockEvent({ type: 'privateUnlocked' });
      onUnlocked?.();
    });
  }

  return { unlockPrivatePrayers, authentication };
}
