import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { createHighlightRepository, HIGHLIGHT_PAGE_SIZE } from '../database/bible/createHighlightRepository';
import { createPassage } from '../domain/bible/createPassage';
import { isSameChapter } from '../domain/references/verseRefs';
import type { Passage } from '../models/BibleVerse';
import type { Highlight, HighlightColor, VerseColors } from '../models/Highlight';
import type { ChapterRef, VerseRef } from '../models/VerseRef';
import { playHaptic } from '../services/playHaptic';
import { showSnackbar } from '../stores/snackbarStore';
import { useRepository } from './useRepository';
import { useBibleVersion, useScriptureRepository } from './useScripture';

export interface HighlightListItem extends Highlight {
  passage: Passage;
}

export interface HighlightActions {
  applyColor(chapterRef: ChapterRef, verses: readonly number[], color: HighlightColor): void;
  /** `currentColors` holds the verses to clear, with the colors that Undo restores. */
  clearColors(chapterRef: ChapterRef, currentColors: VerseColors): void;
}

const meta = { reads: ['highlights'] } as const;

export function useChapterColors({ book, chapter }: ChapterRef): UseQueryResult<VerseColors> {
  const repository = useRepository(createHighlightRepository);
  return useQuery({
    queryKey: ['highlights', 'chapter', book, chapter],
    queryFn: () => repository.getChapterColors({ book, chapter }),
    meta,
  });
}

export function useHighlightCounts(): UseQueryResult<Partial<Record<HighlightColor, number>>> {
  const repository = useRepository(createHighlightRepository);
  return useQuery({ queryKey: ['highlights', 'counts'], queryFn: () => repository.countByColor(), meta });
}

export function useHighlightList(color: HighlightColor | null): UseInfiniteQueryResult<HighlightListItem[]> {
  const repository = useRepository(createHighlightRepository);
  const scriptureRepository = useScriptureRepository();
  const version = useBibleVersion();
  return useInfiniteQuery({
    queryKey: ['highlights', 'list', version, color],
    initialPageParam: null as VerseRef | null,
    queryFn: async ({ pageParam: previousRef }) => {
      const highlights = await repository.listHighlights(color, previousRef ?? undefined);
      const verses = await scriptureRepository.getVerses(
        version,
        highlights.map(({ ref }) => ref),
      );
      return highlights.map((highlight) => {
        const { ref } = highlight;
        const ownVerses = verses.filter(
          (verse) => isSameChapter(verse, ref) && verse.verse === ref.verseStart,
        );
        return { ...highlight, passage: createPassage(version, [ref], ownVerses) };
      });
    },
    getNextPageParam: (highlights) => highlights[HIGHLIGHT_PAGE_SIZE - 1]?.ref,
    select: ({ pages }) => pages.flat(),
    meta,
  });
}

export function useHighlightActions(): HighlightActions {
  const repository = useRepository(createHighlightRepository);
  const { mutate: setColors } = useMutation({
    mutationFn: ({ chapterRef, changes }: { chapterRef: ChapterRef; changes: VerseColors }) =>
      repository.setColors(chapterRef, changes),
    meta: {
      writes: ['highlights'],
      errorMessage: 'That highlight couldn’t be saved. Check your phone’s storage and try again.',
    },
  });

  return {
    applyColor(chapterRef, verses, color) {
      playHaptic();
      setColors({ chapterRef, changes: Object.fromEntries(verses.map((verse) => [verse, color])) });
    },

    clearColors(chapterRef, currentColors) {
      const changes = Object.fromEntries(Object.keys(currentColors).map((verse) => [verse, null]));
      const undoAction = { label: 'Undo', onPress: () => setColors({ chapterRef, changes: currentColors }) };
      setColors(
        { chapterRef, changes },
        { onSuccess: () => showSnackbar({ message: 'Highlight removed', action: undoAction }) },
      );
    },
  };
}
