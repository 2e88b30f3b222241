import { STOP_WORDS, WEAK_WORDS } from '../../data/questionWords';
import type { Keyword } from '../../models/JournalSearch';
import { splitQueryWords } from './queryWords';
import { findThemeNames } from './themeMap';

const MAX_KEYWORD_COUNT = 8;
const PHRASE_LENGTHS = [3, 2];

/** The words of `text` that carry its subject. A phrase of the theme map stays one keyword. */
export function extractKeywords(text: string): Keyword[] {
  const words = splitQueryWords(text);
  const phrases = new Set<string>();
  for (let index = 0; index < words.length;) {
    const getPhrase = (length: number): string => words.slice(index, index + length).join(' ');
    const length = PHRASE_LENGTHS.find((count) => findThemeNames(getPhrase(count)).length > 0) ?? 1;
    if (!STOP_WORDS.has(getPhrase(length))) phrases.add(getPhrase(length));
    index += length;
  }
  const strongPhrases = [...phrases].filter((phrase) => !WEAK_WORDS.has(phrase));
  return (strongPhrases.length > 0 ? strongPhrases : [...phrases])
    .slice(0, MAX_KEYWORD_COUNT)
    .map((phrase) => ({ text: phrase, themeNames: findThemeNames(phrase) }));
}
