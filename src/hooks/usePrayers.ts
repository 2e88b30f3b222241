import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createPrayerRepository, PRAYER_PAGE_SIZE } from '../database/prayers/createPrayerRepository';
import { getDistinctNames } from '../domain/text/normalizeText';
import type { Prayer, PrayerFilter, PrayerLookup, PrayerSummary } from '../models/Prayer';
import { useRecentNoteValues } from './useNoteList';
import { useRepository } from './useRepository';

export function usePrayerList(filter: PrayerFilter): UseInfiniteQueryResult<PrayerSummary[]> {
  const repository = useRepository(createPrayerRepository);
  return useInfiniteQuery({
    queryKey: ['prayers', 'list', filter],
    queryFn: ({ pageParam }) => repository.listPrayers(filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) => (lastPage.length === PRAYER_PAGE_SIZE ? pages.length : undefined),
    select: ({ pages }) => pages.flat(),
    meta: { reads: ['prayers', 'reminders'] },
  });
}

export function useHasArchivedPrayers(): boolean {
  const repository = useRepository(createPrayerRepository);
  const query = useQuery({
    queryKey: ['prayers', 'hasArchived'],
    queryFn: repository.hasArchivedPrayers,
    meta: { reads: ['prayers'] },
  });
  // After a failed read the link stays visible, so that the archive and its retry remain reachable.
  return query.data ?? query.isError;
}

export function usePrayerQueue(): UseQueryResult<string[]> {
  const repository = useRepository(createPrayerRepository);
  return useQuery({
    queryKey: ['prayers', 'queue'],
    queryFn: repository.listPrayerQueue,
    meta: { reads: ['prayers'] },
  });
}

/** The themes of other prayers, then those of recent notes. */
export function usePrayerThemeSuggestions(): string[] {
  const repository = useRepository(createPrayerRepository);
  const query = useQuery({
    queryKey: ['prayers', 'themes'],
    queryFn: repository.listThemeSuggestions,
    meta: { reads: ['prayers'] },
  });
  const noteThemes = useRecentNoteValues().data?.themes ?? [];
  return getDistinctNames([...(query.data ?? []), ...noteThemes]);
}

export function usePrayer(prayerId: string): UseQueryResult<PrayerLookup<Prayer>> {
  const repository = useRepository(createPrayerRepository);
  return useQuery({
    queryKey: ['prayers', 'detail', prayerId],
    queryFn: () => repository.findPrayer(prayerId),
    meta: { reads: ['prayers', 'reminders'] },
  });
}

/** A mutation that changes a prayer. A change of status also ends its reminders. */
export function usePrayerMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  return useMutation({ mutationFn, meta: { writes: ['prayers', 'reminders'] } });
}
