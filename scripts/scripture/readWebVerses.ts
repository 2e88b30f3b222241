import { parseSwordBible, type SourceVerse } from '../sword/parseSwordBible';
import { readSwordBible } from '../sword/readSwordModule';

const ROMANS = 45;
const DOXOLOGY_PATTERN = /^(.+) (Now to him .+) (but now is revealed.+) (to the only wise God.+)$/;

/** The source appends Romans 16:25–27 to 14:23. Both versions must share one verse numbering. */
function splitRomansDoxology(verse: SourceVerse): SourceVerse[] {
  if (verse.book !== ROMANS || verse.chapter !== 14 || verse.verse !== 23) return [verse];
  const [, ownText, ...doxologyTexts] = DOXOLOGY_PATTERN.exec(verse.text) ?? [];
  if (ownText === undefined) throw new Error(`WEB Romans 14:23 holds no doxology: ${verse.text}`);
  return [
    { ...verse, text: ownText },
    ...doxologyTexts.map((text, index) => ({
      ...verse,
      chapter: 16,
      verse: 25 + index,
      text,
      startsParagraph: index === 0,
    })),
  ];
}

/** The World English Bible without its Strong's tags, which are wrong in the source. */
export function readWebVerses(): SourceVerse[] {
  return parseSwordBible(readSwordBible('engWEB2015eb'))
    .map((verse) => ({ ...verse, taggedWords: [] }))
    .flatMap(splitRomansDoxology)
    .sort(
      (left, right) => left.book - right.book || left.chapter - right.chapter || left.verse - right.verse,
    );
}
