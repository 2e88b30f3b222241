import type { ChapterRef, VerseRef } from '../../models/VerseRef';

const toChapterKey = ({ book, chapter }: ChapterRef): string => `${book}:${chapter}`;

/** Returns a predicate that is true for a ref whose every verse lies in the union of `readRefs`. */
export function buildCoverageCheck(readRefs: readonly VerseRef[]): (ref: VerseRef) => boolean {
  const refsByChapter = new Map<string, VerseRef[]>();
  for (const ref of [...readRefs].sort((left, right) => left.verseStart - right.verseStart)) {
    const chapterRefs = refsByChapter.get(toChapterKey(ref)) ?? [];
    chapterRefs.push(ref);
    refsByChapter.set(toChapterKey(ref), chapterRefs);
  }

  return (ref) => {
    let firstUncoveredVerse = ref.verseStart;
    for (const { verseStart, verseEnd = verseStart } of refsByChapter.get(toChapterKey(ref)) ?? []) {
      if (verseStart <= firstUncoveredVerse)
        firstUncoveredVerse = Math.max(firstUncoveredVerse, verseEnd + 1);
    }
    return firstUncoveredVerse > (ref.verseEnd ?? ref.verseStart);
  };
}
