import { BOOK_ALIASES } from '../../data/bookAliases';
import { BOOKS } from '../../data/books';
import type { ScriptureBook } from '../../models/ScriptureBook';

const ORDINAL_DIGITS: Readonly<Record<string, string>> = {
  i: '1',
  ii: '2',
  iii: '3',
  first: '1',
  second: '2',
  third: '3',
};

/** `1st Sam.`, `I Sam` and `1sam` all give `1sam`. */
export function toBookKey(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/^(i{1,3}|first|second|third)[\s.]+(?=[a-z])/, (_, word: string) => ORDINAL_DIGITS[word] ?? word)
    .replace(/^([123])(?:st|nd|rd)/, '$1')
    .replace(/[\s.]/g, '');
}

function listBookKeys({ name, shortName }: ScriptureBook): string[] {
  const ordinal = /^\d/.test(name) ? name.charAt(0) : '';
  const aliases = BOOK_ALIASES[name.replace(/^\d /, '')]?.split(' ') ?? [];
  return [toBookKey(name), toBookKey(shortName), ...aliases.map((alias) => ordinal + alias)];
}

const BOOKS_BY_KEY = new Map(BOOKS.flatMap((book) => listBookKeys(book).map((key) => [key, book] as const)));

/** The book with this name, abbreviation or common misspelling. */
export function findBook(name: string): ScriptureBook | undefined {
  return BOOKS_BY_KEY.get(toBookKey(name));
}

/** The books whose name starts with `query`, with or without its ordinal, or that `query` abbreviates. */
export function filterBooks(query: string): ScriptureBook[] {
  const queryKey = toBookKey(query);
  const exactBook = BOOKS_BY_KEY.get(queryKey);
  return BOOKS.filter((book) => {
    const nameKey = toBookKey(book.name);
    return (
      book === exactBook || nameKey.startsWith(queryKey) || nameKey.replace(/^\d/, '').startsWith(queryKey)
    );
  });
}
