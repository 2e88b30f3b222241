import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createSeriesRepository, SERIES_PAGE_SIZE } from '../database/series/createSeriesRepository';
import type { SeriesDetail, SeriesSummary } from '../models/Series';
import { useRepository } from './useRepository';

const QUERY_META = { reads: ['series', 'notes'] } as const;
const MUTATION_META = { writes: ['series', 'notes'] } as const;

export function useSeriesList(): UseInfiniteQueryResult<SeriesSummary[]> {
  const repository = useRepository(createSeriesRepository);
  return useInfiniteQuery({
    queryKey: ['series', 'list'],
    meta: QUERY_META,
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) => repository.listSeries(offset),
    getNextPageParam: (page, _pages, offset) =>
      page.length < SERIES_PAGE_SIZE ? null : offset + page.length,
    select: ({ pages }) => pages.flat(),
  });
}

export function useSeriesDetail(seriesId: string): UseQueryResult<SeriesDetail | null> {
  const repository = useRepository(createSeriesRepository);
  return useQuery({
    queryKey: ['series', 'detail', seriesId],
    meta: QUERY_META,
    queryFn: () => repository.getSeries(seriesId),
  });
}

/** A null `seriesId` creates a series named `title`. */
type SeriesAddition = { noteIds: string[] } & ({ seriesId: string } | { seriesId: null; title: string });

/** The data is the series' id. */
export function useAddToSeries(): UseMutationResult<string, Error, SeriesAddition> {
  const repository = useRepository(createSeriesRepository);
  return useMutation({
    mutationFn: async (addition) => {
      if (addition.seriesId === null) return repository.createSeries(addition.title, addition.noteIds);
      await repository.addNotes(addition.seriesId, addition.noteIds);
      return addition.seriesId;
    },
    meta: MUTATION_META,
  });
}

export function useRemoveFromSeries(): UseMutationResult<void, Error, string> {
  const repository = useRepository(createSeriesRepository);
  return useMutation({ mutationFn: (noteId) => repository.removeNote(noteId), meta: MUTATION_META });
}

export function useRenameSeries(seriesId: string): UseMutationResult<void, Error, string> {
  const repository = useRepository(createSeriesRepository);
  return useMutation({
    mutationFn: (title) => repository.renameSeries(seriesId, title),
    meta: MUTATION_META,
  });
}

export function useDeleteSeries(seriesId: string): UseMutationResult<void, Error, void> {
  const repository = useRepository(createSeriesRepository);
  return useMutation({ mutationFn: () => repository.deleteSeries(seriesId), meta: MUTATION_META });
}
