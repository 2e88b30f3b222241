import { MAX_QUERY_LENGTH, splitQueryWords } from './queryWords';

export interface SearchQuery {
  /** Words and quoted phrases, all of which an item must contain. */
  phrases: string[];
  /** The word that is still being typed, which may also be the start of a longer one. */
  prefix: string | null;
}

const UNFINISHED_WORD = /[\p{L}\p{N}\p{M}]$/u;

/** A shorter prefix matches most of the Bible. */
const UNFINISHED_BIBLE_WORD = /\p{L}{3}$/u;

export function parseSearchQuery(input: string): SearchQuery {
  const text = input.slice(0, MAX_QUERY_LENGTH);
  // Odd segments are between quotation marks.
  const segments = text.split(/["“”]/);
  const phrases = segments.flatMap((segment, index) => {
    const words = splitQueryWords(segment);
    return index % 2 === 1 && index < segments.length - 1 && words.length > 0 ? [words.join(' ')] : words;
  });
  const prefix = UNFINISHED_WORD.test(text) ? (phrases.pop() ?? null) : null;
  return { phrases: [...new Set(phrases)], prefix };
}

/** `input` in the Bible search's syntax, where a star marks the word that is still being typed. */
export function toBibleQueryText(input: string): string {
  return UNFINISHED_BIBLE_WORD.test(input) ? `${input}*` : input;
}
