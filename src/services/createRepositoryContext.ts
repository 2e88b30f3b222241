import type { RepositoryContext } from '../database/RepositoryContext';
import type { AppServices } from '../device/AppServices';
import { useLockStore } from '../stores/lockStore';

export function createRepositoryContext(services: AppServices): RepositoryContext {
  return {
    database: services.journalDatabase,
    clock: services.clock,
    createId: () => services.randomSource.createId(),
    isPrivateUnlocked: () => useLockStore.getState().isPrivateUnlocked,
  };
}
