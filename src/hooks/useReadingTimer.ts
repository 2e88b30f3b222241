import { useMutation } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { createReadingDayRepository } from '../database/bible/createReadingDayRepository';
import type { ChapterRef } from '../models/VerseRef';
import { useRepository } from './useRepository';

/** A chapter that is left sooner was paged past, and does not count as read. */
export const READING_INTERVAL_SECONDS = 20;

/** While the caller is mounted, keeps the screen awake and records the time spent in the chapter. */
export function useReadingTimer({ book, chapter }: ChapterRef): void {
  const repository = useRepository(createReadingDayRepository);
  const { mutate: addInterval } = useMutation({
    mutationFn: (chapterRef: ChapterRef) => repository.addReadingTime(chapterRef, READING_INTERVAL_SECONDS),
    meta: {
      writes: ['reading'],
      errorMessage: 'Today’s reading couldn’t be recorded. Your phone may be out of space.',
    },
  });

  // Deactivation rejects on Android when the activity is already gone, and the screen then needs no release.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const timer = setInterval(() => addInterval({ book, chapter }), READING_INTERVAL_SECONDS * 1000);
    return () => clearInterval(timer);
  }, [addInterval, book, chapter]);
}
