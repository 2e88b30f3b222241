import type { VerseMatch, VerseSpan } from '../../models/BibleVerse';
import type { QueryClause } from './parseBibleQuery';
import { HYPHEN_MODES, tokenizeVerse, type SearchToken } from './tokenizeVerse';

function findPhraseMatches(tokens: SearchToken[], terms: string[], isPrefix: boolean): VerseSpan[] {
  return tokens.flatMap((firstToken, tokenIndex): VerseSpan[] => {
    const lastToken = tokens[tokenIndex + terms.length - 1];
    const isMatch = terms.every((term, offset) => {
      const token = tokens[tokenIndex + offset];
      return isPrefix && token === lastToken ? token?.term.startsWith(term) : token?.term === term;
    });
    if (!isMatch || !lastToken) return [];
    return [{ style: 'match', startIndex: firstToken.startIndex, endIndex: lastToken.endIndex }];
  });
}

/** The ranges of a verse's text that satisfy `clauses`. */
export function findQueryMatches(
  { text, version }: Pick<VerseMatch, 'text' | 'version'>,
  clauses: QueryClause[],
): VerseSpan[] {
  const tokens = tokenizeVerse(text, HYPHEN_MODES[version]);
  return clauses.flatMap(({ alternatives, isPrefix }) =>
    alternatives.flatMap((terms) => findPhraseMatches(tokens, terms, isPrefix)),
  );
}
