import { getChapterCount, getVerseCount } from '../../data/books';
import type { VerseRef } from '../../models/VerseRef';
import { matchAt, SPACE, VERSE_WORD } from './patterns';
import { scanNumberedBook } from './scanBookName';
import { createVerseRef, getLastVerse, isValidVerseRef } from './verseRefs';

export interface Locations {
  refs: VerseRef[];
  hasVerse: boolean;
  endIndex: number;
}

/** `chapter:verse`, or a lone number whose meaning depends on what precedes it. */
interface Position {
  chapter: number;
  /** `null` for a whole chapter. */
  verse: number | null;
  isLoneNumber: boolean;
  /** "ff": this verse and the rest of its chapter. */
  isOpenEnded: boolean;
  endIndex: number;
}

const VERSE_SEPARATOR = `${SPACE}[:：]${SPACE}(?:${VERSE_WORD})?|\\.|,?${SPACE}${VERSE_WORD}`;
const POSITION_PATTERN = new RegExp(`(\\d+)(?:(?:${VERSE_SEPARATOR})(\\d+))?(?:( ?ff|[a-f])\\b)?`, 'iy');
/** What makes a number a quantity or a time: "3rd", "5km", "10%", "3,000", "10:30 am". */
const UNIT_PATTERN = /[a-z%]|,000| ?(?:[ap]\.?m|[AP]\.?M)\b/y;
const RANGE_PATTERN = new RegExp(
  `${SPACE}(?:[-~\\u2010-\\u2015\\u2212]{1,2}|through|thru|to)${SPACE}(?=\\d)`,
  'iy',
);
const LIST_PATTERN = new RegExp(
  `${SPACE}(?:([,;])${SPACE}(?:and|&)?|and|[&+])${SPACE}(${VERSE_WORD})?(?=\\d)`,
  'iy',
);
const FOLLOWING_WORD_PATTERN = / [a-z]/y;
/** What a sermon's outline counts: "Luke 2 - 3 things to know". */
const OUTLINE_NOUN_PATTERN =
  / (?:thing|point|reason|way|lesson|step|key|truth|sign|kind|type|question|parable)s\b(?! (?:to (?:Christ|Jesus|God|the)|us|out)\b)/y;
/** A space for the colon, as dictation writes it. Before a word the second number may be a count or an ordinal. */
const SPACED_POSITION_PATTERN = /(\d+) (\d+)(?=-\d|[,;.)]? *(?:\n|$)|[,;.)] )/y;

/** A lone number is a verse of `currentChapter`, or a chapter when that is `null`. */
function scanPosition(text: string, index: number, currentChapter: number | null): Position | null {
  const match = matchAt(POSITION_PATTERN, text, index);
  if (!match) return null;
  const [source, first, second, suffix] = match;
  const endIndex = index + source.length;
  if (matchAt(UNIT_PATTERN, text, endIndex)) return null;
  const isOpenEnded = suffix !== undefined && suffix.length > 1;
  if (second)
    return { chapter: Number(first), verse: Number(second), isLoneNumber: false, isOpenEnded, endIndex };
  if (currentChapter === null)
    return { chapter: Number(first), verse: null, isLoneNumber: true, isOpenEnded, endIndex };
  return { chapter: currentChapter, verse: Number(first), isLoneNumber: true, isOpenEnded, endIndex };
}

/** `null` when the range is reversed or leaves the book. */
function expandRange(book: number, start: Position, end: Position): Locations | null {
  if (start.chapter > end.chapter || end.chapter > getChapterCount(book)) return null;
  const refs: VerseRef[] = [];
  for (let chapter = start.chapter; chapter <= end.chapter; chapter++) {
    const firstVerse = chapter === start.chapter ? start.verse : null;
    const lastVerse = chapter === end.chapter && !end.isOpenEnded ? end.verse : null;
    refs.push(createVerseRef({ book, chapter }, firstVerse ?? 1, lastVerse ?? getVerseCount(book, chapter)));
  }
  return refs.every(isValidVerseRef) ? { refs, hasVerse: end.verse !== null, endIndex: end.endIndex } : null;
}

function isFollowedByWord(text: string, index: number): boolean {
  return matchAt(FOLLOWING_WORD_PATTERN, text, index) !== null;
}

function scanRange(text: string, book: number, start: Position): Locations | null {
  const separator = matchAt(RANGE_PATTERN, text, start.endIndex)?.[0] ?? '';
  const index = start.endIndex + separator.length;
  const end =
    separator && !scanNumberedBook(text, index)
      ? scanPosition(text, index, start.verse === null ? null : start.chapter)
      : null;
  if (!end || (separator.length > 1 && matchAt(OUTLINE_NOUN_PATTERN, text, end.endIndex)))
    return expandRange(book, start, start);
  // In "John 3:16 - 2 lessons" the dash is punctuation, and so is "to" in "read Acts 2 to 5 children".
  const mayBeProse = separator.length > 1 && end.isLoneNumber && isFollowedByWord(text, end.endIndex);
  const range =
    mayBeProse && /[a-z]/i.test(separator) && end.verse === null ? null : expandRange(book, start, end);
  return range ?? (mayBeProse ? expandRange(book, start, start) : null);
}

/** A comma continues verses and a semicolon continues chapters. */
function scanListItem(text: string, book: number, previous: Locations): Locations | null {
  const match = matchAt(LIST_PATTERN, text, previous.endIndex);
  const lastRef = previous.refs[previous.refs.length - 1];
  if (!match || !lastRef) return null;
  const [separator, punctuation, verseWord] = match;
  const index = previous.endIndex + separator.length;
  const continuesVerses =
    Boolean(verseWord) || (previous.hasVerse && (punctuation !== ';' || getChapterCount(book) === 1));
  const start = scanNumberedBook(text, index)
    ? null
    : scanPosition(text, index, continuesVerses ? lastRef.chapter : null);
  const item = start && scanRange(text, book, start);
  if (!item || verseWord || !start.isLoneNumber || item.endIndex > start.endIndex) return item;
  if (!isFollowedByWord(text, item.endIndex)) return item;
  // A lone number before a word may be a count, as in "John 3:16 and 2 friends", so it must also fit the sequence.
  const step = start.verse === null ? start.chapter - lastRef.chapter : start.verse - getLastVerse(lastRef);
  return step === 1 || (step > 1 && punctuation) ? item : null;
}

function scanSpacedItem(text: string, index: number, book: number): Locations | null {
  const [source, chapter, verse] = matchAt(SPACED_POSITION_PATTERN, text, index) ?? [];
  if (!source) return null;
  const start = { chapter: Number(chapter), verse: Number(verse), isLoneNumber: false, isOpenEnded: false };
  return scanRange(text, book, { ...start, endIndex: index + source.length });
}

function scanFirstItem(text: string, index: number, book: number): Locations | null {
  const isSingleChapterBook = getChapterCount(book) === 1;
  const start = scanPosition(text, index, isSingleChapterBook ? 1 : null);
  const item = start && scanRange(text, book, start);
  if (!item || !isSingleChapterBook || !start.isLoneNumber || start.verse !== 1) return item;
  // "Jude 1" alone is the chapter; "Jude 1-4" and "Jude 1, 3" are verses.
  if (item.endIndex > start.endIndex || scanListItem(text, book, item)) return item;
  const chapter = { ...start, verse: null };
  return expandRange(book, chapter, chapter);
}

/** The chapters and verses of `book` that are listed from `index`, up to the first item that is invalid. */
export function scanLocations(text: string, index: number, book: number): Locations | null {
  const firstItem = scanSpacedItem(text, index, book) ?? scanFirstItem(text, index, book);
  if (!firstItem) return null;
  const locations = { ...firstItem, refs: [...firstItem.refs] };
  for (let item = scanListItem(text, book, firstItem); item; item = scanListItem(text, book, item)) {
    locations.refs.push(...item.refs);
    locations.hasVerse ||= item.hasVerse;
    locations.endIndex = item.endIndex;
  }
  return locations;
}
