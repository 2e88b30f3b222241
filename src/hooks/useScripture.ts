import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createScriptureRepository,
  SEARCH_PAGE_SIZE,
  type VerseSearch,
  type ScriptureRepository,
} from '../database/bible/createScriptureRepository';
import { createPassage } from '../domain/bible/createPassage';
import type { BibleVerse, CountedMatches, Passage, VerseMatch } from '../models/BibleVerse';
import type { BibleVersion } from '../models/BibleVersion';
import type { VerseRef } from '../models/VerseRef';
import { useSettingsStore } from '../stores/settingsStore';
import { useServices } from './useServices';

export function useScriptureRepository(): ScriptureRepository {
  return createScriptureRepository(useServices().scriptureDatabase);
}

export function useBibleVersion(): BibleVersion {
  return useSettingsStore((settings) => settings.bibleVersion);
}

/** The verses of `ref` in the chosen version. */
export function useVerses(ref: VerseRef): UseQueryResult<BibleVerse[]> {
  const repository = useScriptureRepository();
  const version = useBibleVersion();
  return useQuery({
    queryKey: ['verses', version, ref],
    queryFn: () => repository.getVerses(version, [ref]),
  });
}

/** The text of `refs` in the chosen version, as one paragraph with its label. Disabled while `refs` is empty. */
export function usePassage(refs: readonly VerseRef[]): UseQueryResult<Passage> {
  const repository = useScriptureRepository();
  const version = useBibleVersion();
  return useQuery({
    queryKey: ['passage', version, refs],
    queryFn: async () => createPassage(version, refs, await repository.getVerses(version, refs)),
    enabled: refs.length > 0,
  });
}

export function useVerseSearch(search: VerseSearch): UseInfiniteQueryResult<CountedMatches> {
  const repository = useScriptureRepository();
  return useInfiniteQuery({
    queryKey: ['verseSearch', search],
    initialPageParam: null as VerseMatch | null,
    queryFn: async ({ pageParam: previousResult }): Promise<CountedMatches> =>
      // Only the first page's count is read.
      previousResult
        ? { matchCount: 0, results: await repository.searchVerses(search, previousResult) }
        : repository.searchWithCount(search),
    getNextPageParam: ({ results }) => results[SEARCH_PAGE_SIZE - 1],
    select: ({ pages }) => ({
      matchCount: pages[0]?.matchCount ?? 0,
      results: pages.flatMap((page) => page.results),
    }),
  });
}
