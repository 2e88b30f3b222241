import { toLookupKey } from '../../src/domain/dictionary/toLookupKey';
import { splitPhrase } from '../../src/domain/words/findKeyWord';

export interface KjvWord {
  lowerCaseCount: number;
  /** The capitalised spelling, when one occurs: `Beer-sheba`. */
  capitalizedSpelling: string | null;
  /** Occurrences with a capital that no sentence, clause or speech begins with. */
  innerCapitalCount: number;
}

/** The KJV's distinct words, by lookup key. */
export function collectKjvWords(verseTexts: string[]): Map<string, KjvWord> {
  const words = new Map<string, KjvWord>();
  const keysBySpelling = new Map<string, string>();
  for (const clause of verseTexts.flatMap((text) => text.split(/[.,;:?!(]/))) {
    splitPhrase(clause).forEach((spelling, index) => {
      const key = keysBySpelling.get(spelling) ?? toLookupKey(spelling);
      keysBySpelling.set(spelling, key);
      const word = words.get(key) ?? { lowerCaseCount: 0, capitalizedSpelling: null, innerCapitalCount: 0 };
      words.set(key, word);
      if (/^\p{Ll}/u.test(spelling)) {
        word.lowerCaseCount += 1;
      } else if (spelling !== spelling.toUpperCase()) {
        word.capitalizedSpelling ??= spelling.replace(/’s$/, '').replace(/–/g, '-');
        if (index > 0) word.innerCapitalCount += 1;
      }
    });
  }
  return words;
}
