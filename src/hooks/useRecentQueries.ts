import { useMutation, useQuery } from '@tanstack/react-query';

import { createRecentQueryRepository } from '../database/search/createRecentQueryRepository';
import type { RecentQueryScope } from '../models/JournalSearch';
import { useRepository } from './useRepository';

interface RecentQueries {
  /** Newest first. */
  queries: string[];
  addQuery(query: string): void;
  clearQueries(): void;
}

export function useRecentQueries(scope: RecentQueryScope): RecentQueries {
  const repository = useRepository(createRecentQueryRepository);
  const { data: queries = [] } = useQuery({
    queryKey: ['recentQueries', scope],
    queryFn: () => repository.listQueries(scope),
    // Making a prayer private clears the journal's queries.
    meta: { reads: ['recentQueries', 'prayers'] },
  });
  const addition = useMutation({
    mutationFn: (query: string) => repository.addQuery(scope, query),
    meta: { writes: ['recentQueries'], errorMessage: 'This search couldn’t be added to your recent ones.' },
  });
  const clearing = useMutation({
    mutationFn: () => repository.clearQueries(scope),
    meta: { writes: ['recentQueries'] },
  });
  return { queries, addQuery: (query) => addition.mutate(query), clearQueries: () => clearing.mutate() };
}
