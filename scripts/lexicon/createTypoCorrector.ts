const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const UNLISTED_WORDS = new Set(['capita', 'larvae', 'nearby', 'retrain']);
const MAX_TYPO_COUNT = 12;
const MIN_REPLACEMENT_COUNT = 15;
/** A replacement must be this many times more frequent than the typo. */
const MIN_FREQUENCY_RATIO = 10;

/** The strings at one deletion, transposition, substitution or insertion from `word`. */
function listEdits(word: string): string[] {
  return [...`${word} `].flatMap((_, index) => {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  });
}

/**
 * Both transcriptions have typing errors ("adress", "mulitplied"). The returned function replaces a lower-case
 * non-word that is rare in `corpus` with the frequent word at one edit from it, when there is only one.
 */
export function createTypoCorrector(
  corpus: string,
  isWord: (word: string) => boolean,
): (text: string) => string {
  const counts = new Map<string, number>();
  for (const [word] of corpus.matchAll(/[a-z]+/g)) counts.set(word, (counts.get(word) ?? 0) + 1);
  const getCount = (word: string): number => counts.get(word) ?? 0;

  function correctWord(word: string): string {
    if (getCount(word) > MAX_TYPO_COUNT || isWord(word) || UNLISTED_WORDS.has(word)) return word;
    const minCount = Math.max(MIN_REPLACEMENT_COUNT, getCount(word) * MIN_FREQUENCY_RATIO);
    const edits = [...new Set(listEdits(word))].filter((edit) => getCount(edit) >= minCount && isWord(edit));
    // An omitted letter is the most common error, so an insertion wins over any other edit.
    const insertions = edits.filter((edit) => edit.length > word.length);
    const [replacement, alternative] = insertions.length > 0 ? insertions : edits;
    return replacement && !alternative ? replacement : word;
  }

  return (text) => text.replace(/(?<![\p{L}’-])[a-z]{5,}(?![\p{L}’-])/gu, correctWord);
}
