export const MAX_QUERY_LENGTH = 200;

/**
 * The lower-case words of a query, without a possessive ending. They hold only letters, digits and inner
 * apostrophes, so a quoted word contains no FTS5 syntax.
 */
export function splitQueryWords(query: string): string[] {
  const text = query.slice(0, MAX_QUERY_LENGTH).normalize('NFC').toLowerCase().replaceAll('’', "'");
  const words = text.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:'\p{L}+)*/gu) ?? [];
  return words.map((word) => word.replace(/'s$/, ''));
}

/** Gives inflections of a word or phrase one key. The index has its own stemmer; this serves the theme map. */
export function toStemKey(phrase: string): string {
  const stemWord = (word: string): string =>
    word
      .replace(/(...)ie[sd]$/, '$1y')
      .replace(/(..[^su])s$/, '$1')
      .replace(/(...)(?:ness|ing|ed)$/, '$1')
      .replace(/(...)e$/, '$1')
      .replace(/([^ls])\1$/, '$1');
  return splitQueryWords(phrase).map(stemWord).join(' ');
}
