import type { ReferenceMatch } from '../../models/VerseRef';
import { isProse } from './isProse';
import { findBookToken } from './scanBookName';
import { scanLocations } from './scanLocations';

/** The Scripture references in running text, in order. A match holds one book and never crosses a line. */
export function parseReferences(text: string): ReferenceMatch[] {
  const matches: ReferenceMatch[] = [];
  let token = findBookToken(text, 0);
  while (token) {
    const locations = scanLocations(text, token.endIndex, token.book.number);
    const isReference = locations !== null && !isProse(text, token, locations);
    if (isReference)
      matches.push({ startIndex: token.startIndex, endIndex: locations.endIndex, refs: locations.refs });
    token = findBookToken(text, isReference ? locations.endIndex : token.endIndex);
  }
  return matches;
}
