import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createJourneyRepository, JOURNEY_PAGE_SIZE } from '../database/journey/createJourneyRepository';
import { createYearReviewRepository } from '../database/journey/createYearReviewRepository';
import { createPassage } from '../domain/bible/createPassage';
import { toSafeFileName } from '../domain/export/toSafeFileName';
import { CLOSING_VERSE_REF, listReviewPages } from '../domain/journey/listReviewPages';
import { renderReviewDocument } from '../domain/journey/renderReviewDocument';
import type { CalendarDate } from '../models/dates';
import type { AnsweredPrayer, Journey, Lesson } from '../models/Journey';
import type { YearReview } from '../models/YearReview';
import { useRepository } from './useRepository';
import { useBibleVersion, useScriptureRepository } from './useScripture';
import { useServices } from './useServices';

const JOURNEY_RESOURCES = ['notes', 'prayers', 'study', 'reading', 'plans'] as const;

export function useJourney(currentDate: CalendarDate): UseQueryResult<Journey> {
  const repository = useRepository(createJourneyRepository);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['journey', 'overview', currentDate],
    queryFn: () => repository.getJourney(currentDate),
    meta: { reads: JOURNEY_RESOURCES },
    // The tab stays mounted, and would otherwise be recomputed after every write on another screen.
    enabled: isFocused,
  });
}

export function useLessons(): UseInfiniteQueryResult<Lesson[]> {
  const repository = useRepository(createJourneyRepository);
  return useInfiniteQuery({
    queryKey: ['journey', 'lessons'],
    initialPageParam: undefined as Lesson | undefined,
    queryFn: ({ pageParam }) => repository.listLessons(pageParam),
    getNextPageParam: (page) => page[JOURNEY_PAGE_SIZE - 1],
    select: (data) => data.pages.flat(),
    meta: { reads: ['notes', 'study'] },
  });
}

export function useAnsweredPrayers(): UseInfiniteQueryResult<AnsweredPrayer[]> {
  const repository = useRepository(createJourneyRepository);
  return useInfiniteQuery({
    queryKey: ['journey', 'answeredPrayers'],
    initialPageParam: undefined as AnsweredPrayer | undefined,
    queryFn: ({ pageParam }) => repository.listAnsweredPrayers(pageParam),
    getNextPageParam: (page) => page[JOURNEY_PAGE_SIZE - 1],
    select: (data) => data.pages.flat(),
    meta: { reads: ['prayers'] },
  });
}

export function useYearReview(year: number): UseQueryResult<YearReview> {
  const repository = useRepository(createYearReviewRepository);
  return useQuery({
    queryKey: ['journey', 'review', year],
    queryFn: () => repository.getReview(year),
    meta: { reads: JOURNEY_RESOURCES },
  });
}

/** Resolves to `empty`, without sharing, when the year has nothing but private prayers. */
export function useShareYearReview(year: number): UseMutationResult<'shared' | 'empty', Error, void> {
  const repository = useRepository(createYearReviewRepository);
  const scripture = useScriptureRepository();
  const version = useBibleVersion();
  const { fileService } = useServices();
  return useMutation({
    mutationFn: async () => {
      const review = await repository.getExportableReview(year);
      if (listReviewPages(review).length === 0) return 'empty';
      const refs = [CLOSING_VERSE_REF];
      const closingVerse = createPassage(version, refs, await scripture.getVerses(version, refs));
      await fileService.sharePdf({
        fileName: toSafeFileName(`Sheaf ${year} in review`, 'pdf'),
        html: renderReviewDocument(review, closingVerse),
      });
      return 'shared';
    },
    meta: { errorMessage: 'The PDF couldn’t be made. Check your phone’s storage and try again.' },
  });
}
