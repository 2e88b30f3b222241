import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createDictionaryRepository,
  type DictionaryRepository,
} from '../database/lexicon/createDictionaryRepository';
import { selectGloss, selectHeadword, type WordInContext } from '../domain/dictionary/selectGloss';
import type { DictionaryEntry, DictionaryMatch, DictionarySummary } from '../models/Dictionary';
import { useServices } from './useServices';

function useDictionaryRepository(): DictionaryRepository {
  return createDictionaryRepository(useServices().lexiconDatabase);
}

export function useDictionarySearch(query: string): UseQueryResult<DictionaryMatch[]> {
  const dictionary = useDictionaryRepository();
  return useQuery({
    queryKey: ['dictionary', 'search', query],
    queryFn: () => dictionary.searchEntries(query),
    placeholderData: keepPreviousData,
  });
}

export function useDictionarySummaries(headwords: readonly string[]): UseQueryResult<DictionarySummary[]> {
  const dictionary = useDictionaryRepository();
  return useQuery({
    queryKey: ['dictionary', 'summaries', headwords],
    queryFn: () => dictionary.getSummaries(headwords),
  });
}

export function useDictionaryEntry(headword: string): UseQueryResult<DictionaryEntry | null> {
  const dictionary = useDictionaryRepository();
  return useQuery({
    queryKey: ['dictionary', 'entry', headword],
    queryFn: () => dictionary.getEntry(headword),
  });
}

/** The data is null when the word has no entry. */
export function useEnglishGloss(
  context: WordInContext,
): UseQueryResult<{ headword: string; text: string } | null> {
  const dictionary = useDictionaryRepository();
  return useQuery({
    queryKey: ['dictionary', 'gloss', context],
    queryFn: async () => {
      const headword = selectHeadword(await dictionary.lookUpWord(context.word), context.wordClass);
      const entry = headword === undefined ? null : await dictionary.getEntry(headword);
      return entry && { headword: entry.headword, text: selectGloss(entry, context) };
    },
  });
}
