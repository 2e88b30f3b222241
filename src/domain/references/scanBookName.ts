import { getChapterCount } from '../../data/books';
import type { ScriptureBook } from '../../models/ScriptureBook';
import { findBook } from './bookNames';
import { findMisspelledBook } from './findMisspelledBook';
import { matchAt, SPACE, VERSE_WORD } from './patterns';

export interface BookToken {
  book: ScriptureBook;
  /** The name as typed, with its ordinal and without a trailing dot. */
  name: string;
  hasDot: boolean;
  hasChapterWord: boolean;
  startIndex: number;
  /** The index of the first digit after the name. */
  endIndex: number;
}

const ORDINAL = `[123](?:st|nd|rd)?\\.?${SPACE}|(?:i{1,3}|first|second|third)\\.?[ \\u00a0]${SPACE}`;
const NAME = 'songs? of [a-z]{3,7}|acts of the apostles|[a-z]{2,16}';
const CHAPTER_WORD = `,?[ \\u00a0]${SPACE}(?:chapters?|chaps?|chs?)\\.?`;
/** Accepted only before chapter:verse: "Roman's 8:28", "John, 3:16", "John - 3:16". */
const STRAY_PUNCTUATION = `(?:['’]s|[,:]| ?[-–])(?=${SPACE}\\d{1,3}:\\d)`;
const SUFFIX = `(${CHAPTER_WORD})|,? (${VERSE_WORD})|${STRAY_PUNCTUATION}`;
const CANDIDATE = `\\b(${ORDINAL})?(${NAME})(\\.)?(?:${SUFFIX})?${SPACE}(?=\\d)`;

const CANDIDATE_PATTERN = new RegExp(CANDIDATE, 'gi');
const STICKY_CANDIDATE_PATTERN = new RegExp(CANDIDATE, 'iy');
const CHAPTER_AND_VERSE_PATTERN = /\d{1,3}:\d/y;
const LIST_MARKER_PATTERN = /^\d\./;
// `\b` is ASCII-only, so it also matches after an accented letter, as in "Jérom 3".
const WORD_CHARACTER_PATTERN = /[\u00c0-\u024f]/;

function toBookToken(match: RegExpExecArray): BookToken | null {
  const [candidate, ordinal = '', name = '', dot, chapterWord, verseWord] = match;
  const endIndex = match.index + candidate.length;
  const allowsTypo = matchAt(CHAPTER_AND_VERSE_PATTERN, match.input, endIndex) !== null;
  const resolveBook = (text: string): ScriptureBook | undefined =>
    findBook(text) ?? (allowsTypo ? findMisspelledBook(text) : undefined);
  const unnumberedBook = resolveBook(name);
  // In "1. John 3:16" the digit numbers a list item.
  const isListItem = unnumberedBook?.name === 'John' && LIST_MARKER_PATTERN.test(ordinal);
  const numberedBook = ordinal && !isListItem ? resolveBook(ordinal + name) : undefined;
  const book = numberedBook ?? unnumberedBook;
  // Only a one-chapter book can go straight to a verse: "Jude v24".
  if (!book || (verseWord && getChapterCount(book.number) > 1)) return null;
  return {
    book,
    name: numberedBook ? ordinal + name : name,
    hasDot: dot !== undefined,
    hasChapterWord: chapterWord !== undefined,
    startIndex: match.index + (numberedBook ? 0 : ordinal.length),
    endIndex,
  };
}

/** The numbered book ("1 Peter") that starts at `index` and is followed by a number. */
export function scanNumberedBook(text: string, index: number): BookToken | null {
  const match = matchAt(STICKY_CANDIDATE_PATTERN, text, index);
  const token = match && toBookToken(match);
  return token?.startIndex === index ? token : null;
}

/** The first book name at or after `index` that is followed by a number. */
export function findBookToken(text: string, index: number): BookToken | null {
  CANDIDATE_PATTERN.lastIndex = index;
  for (let match = CANDIDATE_PATTERN.exec(text); match; match = CANDIDATE_PATTERN.exec(text)) {
    const token = toBookToken(match);
    if (!token || WORD_CHARACTER_PATTERN.test(text.charAt(token.startIndex - 1))) continue;
    // In "Mark 1 Peter 5:7" the 1 belongs to Peter. John needs no ordinal, so "Genesis 1 John 1" keeps its chapter.
    const followingBook = scanNumberedBook(text, token.endIndex)?.book;
    if (!followingBook || followingBook.name.endsWith('John')) return token;
  }
  return null;
}
