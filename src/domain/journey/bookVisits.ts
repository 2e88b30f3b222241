import { BOOKS } from '../../data/books';
import type { ScriptureBook } from '../../models/ScriptureBook';
import type { BookVisits, ChapterVisit } from '../../models/YearReview';

export type BookShade = 'none' | 'some' | 'often' | 'most';

export interface ShadedBook {
  book: ScriptureBook;
  shade: BookShade;
}

/** The legend of the picture of the books. */
export const BOOK_SHADE_LABELS = { some: 'Opened', often: 'Returned to', most: 'Most of all' } as const;

const MIN_OFTEN_VISIT_COUNT = 3;
/** Relative to the most visited book. */
const MIN_OFTEN_VISIT_RATIO = 0.2;

export function countBookVisits(visits: readonly ChapterVisit[]): BookVisits {
  const distinctVisits = new Map(
    visits.map((visit) => [`${visit.book}.${visit.chapter} ${visit.date}`, visit]),
  );
  const visitCounts = BOOKS.map(() => 0);
  for (const { book } of distinctVisits.values()) visitCounts[book - 1] = (visitCounts[book - 1] ?? 0) + 1;
  return { visitCounts, chapterCount: new Set(visits.map(({ book, chapter }) => `${book}.${chapter}`)).size };
}

/** The 66 books in order. A book is `most` only when no other ties with it. */
export function shadeBooks({ visitCounts }: BookVisits): ShadedBook[] {
  const maxCount = Math.max(...visitCounts);
  const hasSingleLeader = visitCounts.indexOf(maxCount) === visitCounts.lastIndexOf(maxCount);
  const minOftenCount = Math.max(MIN_OFTEN_VISIT_COUNT, maxCount * MIN_OFTEN_VISIT_RATIO);

  function getShade(visitCount: number): BookShade {
    if (visitCount === 0) return 'none';
    if (visitCount === maxCount && hasSingleLeader) return 'most';
    return visitCount >= minOftenCount ? 'often' : 'some';
  }

  return BOOKS.map((book, index) => ({ book, shade: getShade(visitCounts[index] ?? 0) }));
}
