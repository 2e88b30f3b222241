import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createAskRepository } from '../database/search/createAskRepository';
import { createFilterRepository } from '../database/search/createFilterRepository';
import type {
  AskAnswer,
  FilterOptions,
  JournalFilters,
  Question,
  ResultGroup,
  ResultKind,
  SpeakerOption,
} from '../models/JournalSearch';
import { createRepositoryContext } from '../services/createRepositoryContext';
import { createSearchService, type SearchService } from '../services/createSearchService';
import { useRepository } from './useRepository';
import { useBibleVersion, useScriptureRepository } from './useScripture';
import { useServices } from './useServices';

const PAGE_SIZE = 30;
const READS_JOURNAL = { reads: ['notes', 'series', 'prayers', 'study', 'highlights'] } as const;

// Each keystroke has a key of its own, so results are dropped when unused. The previous ones stay on screen
// meanwhile, where purging the cache does not reach them: a caller must remount when private prayers lock.
const TYPEAHEAD_OPTIONS = { gcTime: 0, placeholderData: keepPreviousData, meta: READS_JOURNAL };

function useSearchService(): SearchService {
  return createSearchService(createRepositoryContext(useServices()), useScriptureRepository());
}

export function useSearchGroups(text: string, filters: JournalFilters): UseQueryResult<ResultGroup[]> {
  const service = useSearchService();
  const request = { text, filters, version: useBibleVersion() };
  return useQuery({
    queryKey: ['search', 'groups', request],
    queryFn: () => service.searchEverything(request),
    ...TYPEAHEAD_OPTIONS,
  });
}

export function useSearchKind(
  text: string,
  filters: JournalFilters,
  kind: Exclude<ResultKind, 'verse'>,
): UseInfiniteQueryResult<ResultGroup> {
  const service = useSearchService();
  const request = { text, filters, version: useBibleVersion() };
  return useInfiniteQuery({
    queryKey: ['search', kind, request],
    queryFn: ({ pageParam }) => service.searchKind(request, kind, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: ({ totalCount }, _pages, offset) =>
      offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : null,
    select: ({ pages }) => ({
      kind,
      totalCount: pages[0]?.totalCount ?? 0,
      results: pages.flatMap((page) => page.results),
    }),
    gcTime: 0,
    meta: READS_JOURNAL,
  });
}

export function useAskAnswer(question: Question): UseQueryResult<AskAnswer> {
  const repository = useRepository(createAskRepository);
  return useQuery({
    queryKey: ['search', 'ask', question],
    queryFn: () => repository.answerQuestion(question),
    ...TYPEAHEAD_OPTIONS,
  });
}

export function useSpeakerOptions(): UseQueryResult<SpeakerOption[]> {
  const { listSpeakers } = useRepository(createFilterRepository);
  return useQuery({ queryKey: ['search', 'speakers'], queryFn: listSpeakers, meta: { reads: ['notes'] } });
}

export function useFilterOptions(): UseQueryResult<FilterOptions> {
  const { getFilterOptions } = useRepository(createFilterRepository);
  return useQuery({ queryKey: ['search', 'filterOptions'], queryFn: getFilterOptions, meta: READS_JOURNAL });
}
