import type { RepositoryContext } from '../RepositoryContext';

export interface TodayRepository {
  /** Whether a saved note or a draft exists outside the trash. */
  hasNotes(): Promise<boolean>;
}

export function createTodayRepository({ database }: RepositoryContext): TodayRepository {
  return {
    async hasNotes() {
      const row = await database.getFirst(
        `SELECT 1
         WHERE EXISTS (SELECT 1 FROM notes WHERE deleted_at IS NULL) OR EXISTS (SELECT 1 FROM note_drafts)`,
      );
      return row !== null;
    },
  };
}
