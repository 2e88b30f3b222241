import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  ANNOTATION_PAGE_SIZE,
  createAnnotationRepository,
} from '../database/bible/createAnnotationRepository';
import type { ChapterAnnotation, ChapterAnnotationSummary } from '../models/ChapterAnnotation';
import type { ChapterRef } from '../models/VerseRef';
import { useRepository } from './useRepository';

const meta = { reads: ['notes', 'prayers'] } as const;

export function useAnnotationSummary({
  book,
  chapter,
}: ChapterRef): UseQueryResult<ChapterAnnotationSummary> {
  const repository = useRepository(createAnnotationRepository);
  return useQuery({
    queryKey: ['annotations', 'summary', book, chapter],
    queryFn: () => repository.getSummary({ book, chapter }),
    meta,
  });
}

export function useAnnotationList(
  { book, chapter }: ChapterRef,
  verse: number | null,
): UseInfiniteQueryResult<ChapterAnnotation[]> {
  const repository = useRepository(createAnnotationRepository);
  return useInfiniteQuery({
    queryKey: ['annotations', 'list', book, chapter, verse],
    initialPageParam: 0,
    queryFn: ({ pageParam: offset }) => repository.listAnnotations({ book, chapter }, verse, offset),
    getNextPageParam: (page, _pages, offset) =>
      page.length === ANNOTATION_PAGE_SIZE ? offset + page.length : null,
    select: ({ pages }) => pages.flat(),
    meta,
  });
}
