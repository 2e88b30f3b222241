import { BOOKS } from '../../data/books';
import type { ScriptureBook } from '../../models/ScriptureBook';
import { toBookKey } from './bookNames';

/** A shorter name, or an earlier edit, is too often another word: "Jane" for "James", "either" for "Esther". */
const MIN_EDITED_NAME_LENGTH = 6;
const MIN_EDIT_INDEX = 2;

const BOOK_NAMES = BOOKS.map((book) => ({ book, key: toBookKey(book.name) }));

function isTypoOf(typedKey: string, bookKey: string): boolean {
  if (typedKey[0] !== bookKey[0] || Math.abs(typedKey.length - bookKey.length) > 1) return false;
  let index = 1;
  while (index < typedKey.length && typedKey[index] === bookKey[index]) index++;
  const typedRest = typedKey.slice(index);
  const bookRest = bookKey.slice(index);
  if (typedRest === bookRest.charAt(1) + bookRest.charAt(0) + bookRest.slice(2)) return true;
  if (bookKey.length < MIN_EDITED_NAME_LENGTH || index < MIN_EDIT_INDEX) return false;
  return [bookRest, bookRest.slice(1)].includes(typedRest.slice(1)) || typedRest === bookRest.slice(1);
}

/** The book whose full name differs from `name` by one transposed, inserted, omitted or substituted letter. */
export function findMisspelledBook(name: string): ScriptureBook | undefined {
  const typedKey = toBookKey(name);
  return BOOK_NAMES.find(({ key }) => isTypoOf(typedKey, key))?.book;
}
