import type { BibleVersion } from '../../models/BibleVersion';

export interface SearchToken {
  term: string;
  startIndex: number;
  endIndex: number;
}

export const POSSESSIVE_ENDING = "'s";

export type HyphenMode = 'join' | 'split';

/** The KJV hyphenates names (Beer-sheba), and the WEB compounds of whole words (father-in-law). */
export const HYPHEN_MODES: Record<BibleVersion, HyphenMode> = { KJV: 'join', WEB: 'split' };

// A possessive ending is a token of its own, so "love" matches "love's". A contraction stays one token, so
// "hell" does not match "he'll".
const TOKEN_PATTERNS: Record<HyphenMode, RegExp> = {
  join: /['’]s\b|[a-zæÆ\d]+(?:(?:-|['’](?!s\b))[a-zæÆ\d]+)*/gi,
  split: /['’]s\b|[a-zæÆ\d]+(?:['’](?!s\b)[a-zæÆ\d]+)*/gi,
};

function foldTerm(word: string): string {
  return word.toLowerCase().replace(/æ/g, 'ae').replace(/’/g, "'").replace(/-/g, '');
}

/** The tokenizer of the search index, of queries and of match marking. Changing it requires a new scripture.db. */
export function tokenizeVerse(text: string, hyphenMode: HyphenMode): SearchToken[] {
  const tokens: SearchToken[] = [];
  for (const { 0: word, index } of text.matchAll(TOKEN_PATTERNS[hyphenMode])) {
    const term = foldTerm(word);
    // The ending's term is the whole possessive, which is far more selective in the index than 's.
    const owner = term === POSSESSIVE_ENDING ? (tokens.at(-1)?.term.replace(/'s$/, '') ?? '') : '';
    tokens.push({ term: owner + term, startIndex: index, endIndex: index + word.length });
  }
  return tokens;
}
