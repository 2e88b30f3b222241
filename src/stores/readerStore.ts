import { z } from 'zod';

import { verseRefSchema } from '../domain/references/verseRefSchema';
import { isSameChapter } from '../domain/references/verseRefs';
import type { VerseRef } from '../models/VerseRef';
import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_PASSAGES = 8;

const readerStateSchema = z.object({
  /** The first visible verse of the Bible tab. */
  position: verseRefSchema.catch({ book: 1, chapter: 1, verseStart: 1 }),
  /** Newest first, at most one per chapter. */
  recentPassages: z.array(verseRefSchema).catch([]),
});

const { useStore, loadState, updateState } = createPersistedStore('sheaf.reader', readerStateSchema);

export const useReaderStore = useStore;
export const loadReaderState = loadState;

export function resetReaderState(): Promise<void> {
  return updateState(readerStateSchema.parse({}));
}

export function saveReaderPosition(position: VerseRef): Promise<void> {
  return updateState({ position });
}

export function addRecentPassage(ref: VerseRef): Promise<void> {
  const otherPassages = useStore.getState().recentPassages.filter((passage) => !isSameChapter(passage, ref));
  return updateState({ recentPassages: [ref, ...otherPassages].slice(0, MAX_RECENT_PASSAGES) });
}
