import { randomUUID } from 'node:crypto';

import { prepareJournalDatabase } from '../src/database/prepareJournalDatabase';
import type { RepositoryContext } from '../src/database/RepositoryContext';
import { createTestDatabase } from './createTestDatabase';
import { FakeClock } from './fakes/FakeClock';

export interface TestContext extends RepositoryContext {
  clock: FakeClock;
  setPrivateUnlocked(isUnlocked: boolean): void;
}

/** A migrated, empty journal whose private prayers are locked. */
export async function createTestContext(database = createTestDatabase()): Promise<TestContext> {
  await prepareJournalDatabase(database);
  let isPrivateUnlocked = false;
  return {
    database,
    clock: new FakeClock(),
    createId: () => randomUUID(),
    isPrivateUnlocked: () => isPrivateUnlocked,
    setPrivateUnlocked: (isUnlocked) => {
      isPrivateUnlocked = isUnlocked;
    },
  };
}
