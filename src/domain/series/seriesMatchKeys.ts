import type { Note } from '../../models/Note';
import { toSpeakerKey } from '../notes/toSpeakerKey';
import { splitWords } from '../text/normalizeText';

type MatchedFields = Pick<Note, 'title' | 'speaker' | 'passages'>;

const MAX_CHAPTER_DISTANCE = 2;
export const MIN_TITLE_SIMILARITY_PERCENT = 60;
export const TITLE_KEY_PREFIX = 'title:';

/** One key per distinct word. Title similarity is the shared keys over the larger set of keys. */
export function getTitleKeys(title: string): string[] {
  return [...new Set(splitWords(title))].map((word) => TITLE_KEY_PREFIX + word);
}

function getPassageKeys({ speaker, passages }: MatchedFields, chapterDistance: number): string[] {
  const speakerKey = toSpeakerKey(speaker);
  if (speakerKey === '') return [];
  const keys = passages.flatMap(({ book, chapter }) =>
    Array.from({ length: 2 * chapterDistance + 1 }, (_, index) => chapter - chapterDistance + index).map(
      (nearbyChapter) => `passage:${speakerKey}:${book}:${nearbyChapter}`,
    ),
  );
  return [...new Set(keys)];
}

/** The keys under which a saved note is found. */
export function getStoredKeys(note: MatchedFields): string[] {
  return [...getPassageKeys(note, 0), ...getTitleKeys(note.title)];
}

/** A note stored under one of these has the same speaker and a passage within two chapters. */
export function getPassageLookupKeys(note: MatchedFields): string[] {
  return getPassageKeys(note, MAX_CHAPTER_DISTANCE);
}

/**
 * A similar title lacks at most 40% of this title's words, so it has one of any larger subset of them.
 * The subset is the longest words, which are the rarest.
 */
export function getTitleLookupKeys(title: string): string[] {
  const keys = getTitleKeys(title).sort((left, right) => right.length - left.length);
  const requiredCount = Math.ceil((keys.length * MIN_TITLE_SIMILARITY_PERCENT) / 100);
  return keys.slice(0, keys.length - requiredCount + 1);
}
