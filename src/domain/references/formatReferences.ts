import { getBook, getChapterCount, getVerseCount } from '../../data/books';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';
import { createChapterRef, getLastVerse, isSameChapter } from './verseRefs';

type BookNameStyle = 'long' | 'short';

/** Contiguous refs of one book. */
interface RefRange {
  first: VerseRef;
  last: VerseRef;
}

function isAtChapterEnd(ref: VerseRef): boolean {
  return getLastVerse(ref) === getVerseCount(ref.book, ref.chapter);
}

function isContinuation(previous: VerseRef, ref: VerseRef): boolean {
  const isNextChapter = ref.book === previous.book && ref.chapter === previous.chapter + 1;
  return isNextChapter && ref.verseStart === 1 && isAtChapterEnd(previous);
}

function coversWholeChapters({ first, last }: RefRange): boolean {
  return first.verseStart === 1 && isAtChapterEnd(last);
}

function groupIntoRanges(refs: readonly VerseRef[]): RefRange[] {
  const ranges: RefRange[] = [];
  for (const ref of refs) {
    const range = ranges[ranges.length - 1];
    if (range && isContinuation(range.last, ref)) range.last = ref;
    else ranges.push({ first: ref, last: ref });
  }
  return ranges;
}

function formatBookName(range: RefRange, style: BookNameStyle): string {
  const { name, shortName } = getBook(range.first.book);
  if (style === 'short') return shortName;
  return name === 'Psalms' && range.first === range.last ? 'Psalm' : name;
}

function formatVerses({ first, last }: RefRange): string {
  if (first !== last) return `${first.verseStart}–${last.chapter}:${getLastVerse(last)}`;
  return getLastVerse(last) === first.verseStart
    ? `${first.verseStart}`
    : `${first.verseStart}–${last.verseEnd}`;
}

function formatLocation(range: RefRange): string {
  const { first, last } = range;
  if (!coversWholeChapters(range)) return `${first.chapter}:${formatVerses(range)}`;
  return first === last ? `${first.chapter}` : `${first.chapter}–${last.chapter}`;
}

function formatRange(range: RefRange, previous: RefRange | undefined, style: BookNameStyle): string {
  const reference = `${formatBookName(range, style)} ${formatLocation(range)}`;
  if (!previous) return reference;
  if (
    isSameChapter(previous.last, range.first) &&
    !coversWholeChapters(previous) &&
    !coversWholeChapters(range)
  ) {
    return `, ${formatVerses(range)}`;
  }
  // In a one-chapter book a lone number would read as a verse, so the name is repeated.
  const omitsName = previous.last.book === range.first.book && getChapterCount(range.first.book) > 1;
  return `; ${omitsName ? formatLocation(range) : reference}`;
}

/** `Psalm 23`, `Genesis 32–34`, `Philippians 3:17–4:1`, `John 3:16, 18; 4:1; Romans 5:1–11`. */
export function formatReferences(refs: readonly VerseRef[], style: BookNameStyle = 'long'): string {
  return groupIntoRanges(refs)
    .map((range, index, ranges) => formatRange(range, ranges[index - 1], style))
    .join('');
}

/** `Psalm 23`, `Romans 8`. */
export function formatChapter(chapterRef: ChapterRef, style: BookNameStyle = 'long'): string {
  return formatReferences([createChapterRef(chapterRef)], style);
}
