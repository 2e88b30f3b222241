import type { Clock } from '../device/Clock';
import type { SqlDatabase } from '../device/SqlDatabase';

/** The dependencies of every journal repository. */
export interface RepositoryContext {
  database: SqlDatabase;
  clock: Clock;
  createId(): string;
  isPrivateUnlocked(): boolean;
}
