import type { SourceVerse } from '../sword/parseSwordBible';

function removeCharacter(verse: SourceVerse, removedIndex: number): SourceVerse {
  const shiftIndex = (index: number): number => (index > removedIndex ? index - 1 : index);
  const shiftRange = <Range extends { startIndex: number; endIndex: number }>(range: Range): Range => ({
    ...range,
    startIndex: shiftIndex(range.startIndex),
    endIndex: shiftIndex(range.endIndex),
  });
  return {
    ...verse,
    text: verse.text.slice(0, removedIndex) + verse.text.slice(removedIndex + 1),
    spans: verse.spans.map(shiftRange),
    taggedWords: verse.taggedWords.map(shiftRange),
  };
}

/** Removes the space between two tags ("can not") where `referenceText` has one word ("cannot"). */
export function joinSplitWords(verse: SourceVerse, referenceText: string): SourceVerse {
  const referenceWords = ` ${referenceText.toLowerCase().replace(/[^a-z]+/g, ' ')} `;
  const tagEndIndexes = new Set(verse.taggedWords.map((word) => word.endIndex));
  const splitIndexes: number[] = [];

  for (const { startIndex } of verse.taggedWords) {
    const spaceIndex = startIndex - 1;
    if (!tagEndIndexes.has(spaceIndex) || verse.text[spaceIndex] !== ' ') continue;
    const head = /[a-z]+$/.exec(verse.text.slice(0, spaceIndex).toLowerCase())?.[0];
    const tail = /^[a-z]+/.exec(verse.text.slice(startIndex))?.[0];
    if (!head || !tail) continue;
    if (referenceWords.includes(` ${head}${tail} `) && !referenceWords.includes(` ${head} ${tail} `)) {
      splitIndexes.push(spaceIndex);
    }
  }
  return splitIndexes.reduceRight(removeCharacter, verse);
}
