import type { RecentQueryScope } from '../../models/JournalSearch';
import type { RepositoryContext } from '../RepositoryContext';

export interface RecentQueryRepository {
  /** Newest first. */
  listQueries(scope: RecentQueryScope): Promise<string[]>;
  /** Stores nothing for the journal while private prayers are unlocked: the query may quote one. */
  addQuery(scope: RecentQueryScope, query: string): Promise<void>;
  clearQueries(scope: RecentQueryScope): Promise<void>;
}

const MAX_QUERY_COUNT = 8;

export function createRecentQueryRepository({
  database,
  isPrivateUnlocked,
}: RepositoryContext): RecentQueryRepository {
  return {
    async listQueries(scope) {
      const rows = await database.getAll<{ query: string }>(
        'SELECT query FROM recent_queries WHERE scope = ? ORDER BY id DESC',
        [scope],
      );
      return rows.map(({ query }) => query);
    },

    async addQuery(scope, query) {
      const trimmedQuery = query.trim();
      if (trimmedQuery === '' || (scope === 'journal' && isPrivateUnlocked())) return;
      await database.runTransaction(async (transaction) => {
        await transaction.run('INSERT OR REPLACE INTO recent_queries (scope, query) VALUES (?, ?)', [
          scope,
          trimmedQuery,
        ]);
        await transaction.run(
          `DELETE FROM recent_queries
           WHERE id IN (
             SELECT id FROM recent_queries WHERE scope = ? ORDER BY id DESC LIMIT -1 OFFSET ${MAX_QUERY_COUNT}
           )`,
          [scope],
        );
      });
    },

    async clearQueries(scope) {
      await database.run('DELETE FROM recent_queries WHERE scope = ?', [scope]);
    },
  };
}
