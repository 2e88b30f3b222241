import { BOOKS } from '../../data/books';
import { findBook } from '../references/bookNames';

interface BookMention {
  book: number;
  startIndex: number;
  endIndex: number;
}

const BOOK_PATTERN = new RegExp(
  `\\b((?:book|gospel|letter|epistle) of |(?:in|from|on|through) )?(${[...BOOKS.map(({ name }) => name), 'Psalm'].join('|')})\\b(?!['’])`,
  'gi',
);

/** Book names that are ordinary words in lower case. */
const COMMON_NOUNS = /^(?:job|acts|numbers|judges|mark|psalm|revelation)$/;

/** Book names that no person or thing shares. */
const DISTINCT_NAMES =
  /^(?:\d.*|.*ians|genesis|exodus|leviticus|deuteronomy|psalms|proverbs|ecclesiastes|song.*|lamentations|romans|hebrews)$/i;

/** The same words, which within a sentence are capitalised only as books. */
const CAPITALISED_NOUNS = /^(?:Job|Acts|Numbers|Judges|Revelation)$/;

/** The first book that `text` names without a chapter. "Daniel" is a book only after a word such as "in". */
export function findBookMention(text: string): BookMention | null {
  for (const match of text.matchAll(BOOK_PATTERN)) {
    const [phrase, cue, name = ''] = match;
    const endIndex = match.index + phrase.length;
    // "Daniel and the lions" names a story, so the name stays a keyword.
    const isStory = /^ and the\b/i.test(text.slice(endIndex));
    const isBook =
      DISTINCT_NAMES.test(name) ||
      (match.index > 0 && CAPITALISED_NOUNS.test(name)) ||
      (cue && (/of $/i.test(cue) || !(isStory || COMMON_NOUNS.test(name))));
    const book = isBook ? findBook(name) : undefined;
    if (book) return { book: book.number, startIndex: match.index, endIndex };
  }
  return null;
}
