import type { ScriptureBook, BookCategory } from '../models/ScriptureBook';
import { VERSE_COUNTS } from './verseCounts';

const OLD_TESTAMENT_BOOK_COUNT = 39;

const BOOK_ROWS: readonly [name: string, shortName: string, category: BookCategory][] = [
  ['Genesis', 'Gen', 'law'],
  ['Exodus', 'Exod', 'law'],
  ['Leviticus', 'Lev', 'law'],
  ['Numbers', 'Num', 'law'],
  ['Deuteronomy', 'Deut', 'law'],
  ['Joshua', 'Josh', 'history'],
  ['Judges', 'Judg', 'history'],
  ['Ruth', 'Ruth', 'history'],
  ['1 Samuel', '1 Sam', 'history'],
  ['2 Samuel', '2 Sam', 'history'],
  ['1 Kings', '1 Kgs', 'history'],
  ['2 Kings', '2 Kgs', 'history'],
  ['1 Chronicles', '1 Chr', 'history'],
  ['2 Chronicles', '2 Chr', 'history'],
  ['Ezra', 'Ezra', 'history'],
  ['Nehemiah', 'Neh', 'history'],
  ['Esther', 'Esth', 'history'],
  ['Job', 'Job', 'poetry'],
  ['Psalms', 'Ps', 'poetry'],
  ['Proverbs', 'Prov', 'poetry'],
  ['Ecclesiastes', 'Eccl', 'poetry'],
  ['Song of Solomon', 'Song', 'poetry'],
  ['Isaiah', 'Isa', 'prophecy'],
  ['Jeremiah', 'Jer', 'prophecy'],
  ['Lamentations', 'Lam', 'prophecy'],
  ['Ezekiel', 'Ezek', 'prophecy'],
  ['Daniel', 'Dan', 'prophecy'],
  ['Hosea', 'Hos', 'prophecy'],
  ['Joel', 'Joel', 'prophecy'],
  ['Amos', 'Amos', 'prophecy'],
  ['Obadiah', 'Obad', 'prophecy'],
  ['Jonah', 'Jonah', 'prophecy'],
  ['Micah', 'Mic', 'prophecy'],
  ['Nahum', 'Nah', 'prophecy'],
  ['Habakkuk', 'Hab', 'prophecy'],
  ['Zephaniah', 'Zeph', 'prophecy'],
  ['Haggai', 'Hag', 'prophecy'],
  ['Zechariah', 'Zech', 'prophecy'],
  ['Malachi', 'Mal', 'prophecy'],
  ['Matthew', 'Matt', 'gospel'],
  ['Mark', 'Mark', 'gospel'],
  ['Luke', 'Luke', 'gospel'],
  ['John', 'John', 'gospel'],
  ['Acts', 'Acts', 'history'],
  ['Romans', 'Rom', 'letter'],
  ['1 Corinthians', '1 Cor', 'letter'],
  ['2 Corinthians', '2 Cor', 'letter'],
  ['Galatians', 'Gal', 'letter'],
  ['Ephesians', 'Eph', 'letter'],
  ['Philippians', 'Phil', 'letter'],
  ['Colossians', 'Col', 'letter'],
  ['1 Thessalonians', '1 Thess', 'letter'],
  ['2 Thessalonians', '2 Thess', 'letter'],
  ['1 Timothy', '1 Tim', 'letter'],
  ['2 Timothy', '2 Tim', 'letter'],
  ['Titus', 'Titus', 'letter'],
  ['Philemon', 'Phlm', 'letter'],
  ['Hebrews', 'Heb', 'letter'],
  ['James', 'Jas', 'letter'],
  ['1 Peter', '1 Pet', 'letter'],
  ['2 Peter', '2 Pet', 'letter'],
  ['1 John', '1 John', 'letter'],
  ['2 John', '2 John', 'letter'],
  ['3 John', '3 John', 'letter'],
  ['Jude', 'Jude', 'letter'],
  ['Revelation', 'Rev', 'prophecy'],
];

export const BOOKS: readonly ScriptureBook[] = BOOK_ROWS.map(([name, shortName, category], index) => ({
  number: index + 1,
  name,
  shortName,
  category,
  testament: index < OLD_TESTAMENT_BOOK_COUNT ? 'old' : 'new',
  verseCounts: VERSE_COUNTS[index] ?? [],
}));

export function getBook(bookNumber: number): ScriptureBook {
  const book = BOOKS[bookNumber - 1];
  if (!book) throw new RangeError(`Invalid bookNumber ${bookNumber}: expected 1 to ${BOOKS.length}`);
  return book;
}

export function getChapterCount(bookNumber: number): number {
  return getBook(bookNumber).verseCounts.length;
}

/** 0 when the book or the chapter does not exist. */
export function getVerseCount(bookNumber: number, chapter: number): number {
  return BOOKS[bookNumber - 1]?.verseCounts[chapter - 1] ?? 0;
}
