import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import type { JournalResource } from '../models/JournalResource';
import { reportError } from './reportError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { reads: readonly JournalResource[] };
    mutationMeta: {
      writes?: readonly JournalResource[];
      /** Shown when the mutation fails. Null when the screen shows the failure itself. */
      errorMessage?: string | null;
    };
  }
}

const DEFAULT_ERROR_MESSAGE = 'That change couldn’t be saved. Check your phone’s storage and try again.';

/** Matches the queries that read any of `resources`. */
export function createResourceFilter(resources: readonly JournalResource[]): QueryFilters {
  return { predicate: (query) => resources.some((resource) => query.meta?.reads.includes(resource)) };
}

export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly JournalResource[],
): Promise<void> {
  const filter = createResourceFilter(resources);
  // Invalidation alone reuses a first fetch that is in flight, and that fetch may predate the write.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // SQLite changes only through this app, so a result is fresh until a write invalidates it.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        // A failed first fetch is shown by the screen's error state.
        if (query.state.data === undefined) console.warn(error);
        else reportError(error, 'This page couldn’t be refreshed.');
      },
    }),
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, { meta }) =>
        invalidateResources(queryClient, meta?.writes ?? []),
      onError: (error, _variables, _context, { meta }) => {
        if (meta?.errorMessage !== null) reportError(error, meta?.errorMessage ?? DEFAULT_ERROR_MESSAGE);
      },
    }),
  });
  return queryClient;
}
