import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createLexiconRepository,
  OCCURRENCE_PAGE_SIZE,
  type LexiconRepository,
} from '../database/lexicon/createLexiconRepository';
import { markTaggedPhrases } from '../domain/words/markTaggedPhrases';
import type { BibleVerse } from '../models/BibleVerse';
import type { LexiconEntry, StrongId, VerseWord, WordSummary } from '../models/Lexicon';
import type { VerseRef } from '../models/VerseRef';
import { useScriptureRepository } from './useScripture';
import { useServices } from './useServices';

export interface WordOccurrence {
  ref: VerseRef;
  content: BibleVerse;
}

export interface VerseWords {
  kjvVerse: BibleVerse;
  words: VerseWord[];
}

function useLexiconRepository(): LexiconRepository {
  return createLexiconRepository(useServices().lexiconDatabase);
}

/** The data is null when `strongId` has no entry. */
export function useWordSummary(strongId: StrongId): UseQueryResult<WordSummary | null> {
  const lexicon = useLexiconRepository();
  return useQuery({
    queryKey: ['lexicon', 'summary', strongId],
    queryFn: async () => (await lexicon.getSummaries([strongId]))[0] ?? null,
  });
}

export function useWordSummaries(strongIds: readonly StrongId[]): UseQueryResult<WordSummary[]> {
  const lexicon = useLexiconRepository();
  return useQuery({
    queryKey: ['lexicon', 'summaries', strongIds],
    queryFn: () => lexicon.getSummaries(strongIds),
  });
}

export function useLexiconEntry(strongId: StrongId): UseQueryResult<LexiconEntry | null> {
  const lexicon = useLexiconRepository();
  return useQuery({ queryKey: ['lexicon', 'entry', strongId], queryFn: () => lexicon.getEntry(strongId) });
}

/** `ref` is a single verse. */
export function useVerseWords(ref: VerseRef): UseQueryResult<VerseWords> {
  const lexicon = useLexiconRepository();
  const scripture = useScriptureRepository();
  return useQuery({
    queryKey: ['lexicon', 'verse', ref],
    queryFn: async () => {
      const [[verse], words] = await Promise.all([
        scripture.getVerses('KJV', [ref]),
        lexicon.getVerseWords(ref),
      ]);
      if (!verse) throw new RangeError(`No KJV verse at ${JSON.stringify(ref)}`);
      return { kjvVerse: verse, words };
    },
  });
}

export function useWordOccurrences(strongId: StrongId): UseInfiniteQueryResult<WordOccurrence[]> {
  const lexicon = useLexiconRepository();
  const scripture = useScriptureRepository();
  return useInfiniteQuery({
    queryKey: ['lexicon', 'occurrences', strongId],
    initialPageParam: undefined as VerseRef | undefined,
    queryFn: async ({ pageParam }): Promise<WordOccurrence[]> => {
      const taggedVerses = await lexicon.listOccurrences(strongId, pageParam);
      const verses = await scripture.getVerses(
        'KJV',
        taggedVerses.map(({ ref }) => ref),
      );
      return taggedVerses.flatMap(({ ref, phrases }, index) => {
        const verse = verses[index];
        return verse ? [{ ref, content: markTaggedPhrases(verse, phrases, strongId) }] : [];
      });
    },
    getNextPageParam: (page) => page[OCCURRENCE_PAGE_SIZE - 1]?.ref,
    select: (data) => data.pages.flat(),
  });
}
