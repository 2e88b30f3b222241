import { getBook } from '../../data/books';
import type { BookRange } from '../../models/BibleVerse';

/** A number is one book. */
export type SearchScope = keyof typeof NAMED_SCOPES | number;

const NAMED_SCOPES = {
  bible: { label: 'Whole Bible', phrase: 'the Bible', books: { firstBook: 1, lastBook: 66 } },
  old: { label: 'Old Testament', phrase: 'the Old Testament', books: { firstBook: 1, lastBook: 39 } },
  new: { label: 'New Testament', phrase: 'the New Testament', books: { firstBook: 40, lastBook: 66 } },
};

/** `phrase` follows "in" within a sentence. */
export function describeScope(scope: SearchScope): { label: string; phrase: string; books: BookRange } {
  if (typeof scope !== 'number') return NAMED_SCOPES[scope];
  const { name } = getBook(scope);
  return { label: name, phrase: name, books: { firstBook: scope, lastBook: scope } };
}
