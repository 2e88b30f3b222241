import { THEME_WORDS } from '../../data/themeWords';
import type { Keyword } from '../../models/JournalSearch';
import { splitQueryWords, toStemKey } from './queryWords';

const SYNONYM_COUNT = 3;
const MAX_RELATED_WORD_COUNT = 3;

let themeNamesByStem: Map<string, string[]> | undefined;

function listThemeWords(themeName: string): string[] {
  return [splitQueryWords(themeName).join(' '), ...(THEME_WORDS[themeName]?.split(', ') ?? [])];
}

function indexThemes(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  const themeNames = Object.keys(THEME_WORDS);
  for (const themeName of themeNames) {
    for (const stem of new Set(listThemeWords(themeName).map(toStemKey))) {
      index.set(stem, [...(index.get(stem) ?? []), themeName]);
    }
  }
  // A theme's own name leads to that theme alone.
  for (const themeName of themeNames) index.set(toStemKey(themeName), [themeName]);
  return index;
}

/** The themes that list `phrase` in any inflection. */
export function findThemeNames(phrase: string): string[] {
  themeNamesByStem ??= indexThemes();
  return themeNamesByStem.get(toStemKey(phrase)) ?? [];
}

/** The words of a keyword's themes, other than the keyword. */
export function listRelatedWords({ text, themeNames }: Keyword): string[] {
  return [...new Set(themeNames.flatMap(listThemeWords))].filter((word) => word !== text);
}

/** The keyword's synonyms: a theme's name and its two nearest words, when the keyword is one of those. */
export function listSynonyms({ text, themeNames }: Keyword): string[] {
  return themeNames
    .map((themeName) => listThemeWords(themeName).slice(0, SYNONYM_COUNT))
    .filter((words) => words.map(toStemKey).includes(toStemKey(text)))
    .flat();
}

/** Returns a test for whether a matched word is one of `keywords`, in any inflection. */
export function createKeywordTest(keywords: Keyword[]): (word: string) => boolean {
  const keywordStems = new Set(keywords.map(({ text }) => toStemKey(text)));
  return (word) => keywordStems.has(toStemKey(word));
}

/** The first few related words of `keywords` that occur in `matchedWords`, in order of occurrence. */
export function findMatchedRelatedWords(matchedWords: string[], keywords: Keyword[]): string[] {
  const isKeyword = createKeywordTest(keywords);
  const wordsByStem = new Map(keywords.flatMap(listRelatedWords).map((word) => [toStemKey(word), word]));
  const relatedWords = matchedWords
    .filter((word) => !isKeyword(word))
    .flatMap((word) => wordsByStem.get(toStemKey(word)) ?? []);
  return [...new Set(relatedWords)].slice(0, MAX_RELATED_WORD_COUNT);
}
