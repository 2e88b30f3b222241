import { BOOKS, getChapterCount, getVerseCount } from '../../data/books';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';

/** Omits `verseEnd` for a single verse, so that equal passages are structurally equal. */
export function createVerseRef(
  { book, chapter }: ChapterRef,
  verseStart: number,
  verseEnd = verseStart,
): VerseRef {
  return verseEnd === verseStart ? { book, chapter, verseStart } : { book, chapter, verseStart, verseEnd };
}

export function createChapterRef(chapterRef: ChapterRef): VerseRef {
  return createVerseRef(chapterRef, 1, getVerseCount(chapterRef.book, chapterRef.chapter));
}

export function getLastVerse(ref: VerseRef): number {
  return ref.verseEnd ?? ref.verseStart;
}

export function isWholeChapter(ref: VerseRef): boolean {
  return ref.verseStart === 1 && getLastVerse(ref) === getVerseCount(ref.book, ref.chapter);
}

export function isSameChapter(left: ChapterRef, right: ChapterRef): boolean {
  return left.book === right.book && left.chapter === right.chapter;
}

export function isValidVerseRef(ref: VerseRef): boolean {
  const lastVerse = getLastVerse(ref);
  return (
    ref.verseStart >= 1 && ref.verseStart <= lastVerse && lastVerse <= getVerseCount(ref.book, ref.chapter)
  );
}

/** `null` before Genesis 1. */
export function getPreviousChapter({ book, chapter }: ChapterRef): ChapterRef | null {
  if (chapter > 1) return { book, chapter: chapter - 1 };
  return book > 1 ? { book: book - 1, chapter: getChapterCount(book - 1) } : null;
}

/** `null` after Revelation 22. */
export function getNextChapter({ book, chapter }: ChapterRef): ChapterRef | null {
  if (chapter < getChapterCount(book)) return { book, chapter: chapter + 1 };
  return book < BOOKS.length ? { book: book + 1, chapter: 1 } : null;
}

function areRefsEqual(left: VerseRef, right: VerseRef): boolean {
  return (
    isSameChapter(left, right) &&
    left.verseStart === right.verseStart &&
    getLastVerse(left) === getLastVerse(right)
  );
}

/** `refs`, then those of `addedRefs` that it does not hold yet. */
export function appendNewRefs(refs: readonly VerseRef[], addedRefs: readonly VerseRef[]): VerseRef[] {
  return [...refs, ...addedRefs.filter((addedRef) => !refs.some((ref) => areRefsEqual(ref, addedRef)))];
}

/** One ref per run of consecutive verses, in ascending order. */
export function mergeVerses(chapterRef: ChapterRef, verses: Iterable<number>): VerseRef[] {
  const runs: { start: number; end: number }[] = [];
  for (const verse of [...new Set(verses)].sort((left, right) => left - right)) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.end === verse - 1) lastRun.end = verse;
    else runs.push({ start: verse, end: verse });
  }
  return runs.map(({ start, end }) => createVerseRef(chapterRef, start, end));
}
