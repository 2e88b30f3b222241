import type { VerseRef } from '../../models/VerseRef';
import { filterBooks, findBook } from './bookNames';
import { findBookToken } from './scanBookName';
import { scanLocations } from './scanLocations';
import { createChapterRef } from './verseRefs';

/** What may stand around references: punctuation, "and", and a translation such as "(KJV)". */
const FILLER_PATTERN = /\b(?:and|[A-Z]{1,3}[VB]|NLT|NET|AMP|MSG)\b|[\s,;.&()]/g;

function isFiller(text: string): boolean {
  return text.replace(FILLER_PATTERN, '') === '';
}

/**
 * The refs of a field that holds nothing but references, so that "job 1" needs no capital.
 * Empty when any part of `text` is not a valid reference.
 */
export function parseReferenceField(text: string): VerseRef[] {
  const refs: VerseRef[] = [];
  let index = 0;
  for (let token = findBookToken(text, 0); token; token = findBookToken(text, index)) {
    const locations = scanLocations(text, token.endIndex, token.book.number);
    if (!locations || !isFiller(text.slice(index, token.startIndex))) return [];
    for (const ref of locations.refs) refs.push(ref);
    index = locations.endIndex;
  }
  return isFiller(text.slice(index)) ? refs : [];
}

/**
 * As `parseReferenceField`, for a picker's search box. It also takes the start of a book name ("deutero 6"),
 * a space for the colon ("john 3 16"), and a book alone, which gives its first chapter.
 */
export function parseReferenceQuery(query: string): VerseRef[] {
  const refs = parseReferenceField(query);
  if (refs.length > 0) return refs;
  const [, name = '', location = ''] = /^(\d?\D*)(.*)$/.exec(query.trim()) ?? [];
  const candidates = filterBooks(name);
  const book = findBook(name) ?? (candidates.length === 1 ? candidates[0] : undefined);
  if (!book) return [];
  if (!location) return [createChapterRef({ book: book.number, chapter: 1 })];
  return parseReferenceField(
    `${book.name} ${location.replace(/^(\d+) +(?=\d)/, '$1:').replace(/[:-]$/, '')}`,
  );
}
