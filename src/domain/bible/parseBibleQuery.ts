import { tokenizeVerse, type HyphenMode } from './tokenizeVerse';

/** A word or a phrase that a verse must contain. */
export interface QueryClause {
  /** Term sequences, any one of which satisfies the clause: a hyphenated word is tried joined and split. */
  alternatives: string[][];
  /** The last term may be the beginning of a word. */
  isPrefix: boolean;
}

export const MAX_QUERY_LENGTH = 200;

// A quotation that is still being typed has no closing mark.
const CLAUSE_PATTERN = /["“”][^"“”]*["“”]?\*?|[^\s"“”,;]+/g;

function toTerms(source: string, hyphenMode: HyphenMode): string[] {
  return tokenizeVerse(source, hyphenMode).map((token) => token.term);
}

function parseClause(source: string): QueryClause[] {
  const joinedTerms = toTerms(source, 'join');
  if (joinedTerms.length === 0) return [];
  const splitTerms = toTerms(source, 'split');
  const alternatives = splitTerms.length === joinedTerms.length ? [joinedTerms] : [joinedTerms, splitTerms];
  return [{ alternatives, isPrefix: /\*["“”]?$/.test(source) }];
}

/** Accepts words, "quoted phrases" and prefix*. Any other character only separates words. */
export function parseBibleQuery(input: string): QueryClause[] {
  const foldedInput = input
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘ʼ`]/g, "'")
    .replace(/[\u2010-\u2013]/g, '-');
  return [...new Set(foldedInput.match(CLAUSE_PATTERN))].flatMap(parseClause);
}
