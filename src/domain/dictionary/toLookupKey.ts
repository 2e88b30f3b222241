import { splitWords } from '../text/normalizeText';

/** The key under which spellings are equal: lower case, `æ` as `ae`, without hyphens or a possessive ending. */
export function toLookupKey(text: string): string {
  const foldedText = text
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/[-–]/g, '')
    .replace(/æ/g, 'ae');
  return splitWords(foldedText).join(' ');
}
