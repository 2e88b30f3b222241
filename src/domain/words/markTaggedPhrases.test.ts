import type { BibleVerse } from '../../models/BibleVerse';
import { markTaggedPhrases } from './markTaggedPhrases';

/** `tags` is a list of `strongId:phrase`. Returns the start index of each mark of G1. */
function findMarks(text: string, tags: string[]): number[] {
  const verse: BibleVerse = {
    version: 'KJV',
    book: 1,
    chapter: 1,
    verse: 1,
    text,
    spans: [],
    headings: [],
    startsParagraph: false,
  };
  const phrases = tags.map((tag) => ({ strongId: tag.slice(0, 2), phrase: tag.slice(3) }));
  return markTaggedPhrases(verse, phrases, 'G1').spans.map((span) => span.startIndex);
}

it('marks only the occurrence that translates the word', () => {
  expect(findMarks('love and love', ['G2:love', 'G1:love'])).toEqual([9]);
});

it('skips a match inside an untagged word', () => {
  expect(findMarks('the hand and', ['G1:and'])).toEqual([9]);
});

it('skips a match at the start of an untagged word', () => {
  expect(findMarks('mankind is man', ['G1:man'])).toEqual([11]);
});

it('marks each half of a word that has two tags', () => {
  expect(findMarks('he cannot see', ['G1:can', 'G1:not'])).toEqual([3, 6]);
});
