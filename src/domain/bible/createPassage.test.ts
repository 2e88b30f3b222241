import type { BibleVerse } from '../../models/BibleVerse';
import { mergeVerses } from '../references/verseRefs';
import { createPassage, formatQuotation } from './createPassage';

const ACTS_8 = { book: 44, chapter: 8 };

function buildVerse(verse: number, text: string, spans: BibleVerse['spans'] = []): BibleVerse {
  return { ...ACTS_8, version: 'WEB', verse, text, spans, headings: [], startsParagraph: false };
}

function buildPassage(...verses: BibleVerse[]): ReturnType<typeof createPassage> {
  const verseNumbers = verses.map(({ verse }) => verse);
  return createPassage('WEB', mergeVerses(ACTS_8, verseNumbers), verses);
}

test('shifts the spans of a later verse to the joined text', () => {
  const { text, spans } = buildPassage(
    buildVerse(1, 'One.'),
    buildVerse(2, 'It is so.', [{ style: 'added', startIndex: 3, endIndex: 5 }]),
  );
  expect(spans.map((span) => text.slice(span.startIndex, span.endIndex))).toEqual(['is']);
});

test('marks skipped verses with an ellipsis', () => {
  expect(buildPassage(buildVerse(1, 'One.'), buildVerse(3, 'Three.')).text).toBe('One. … Three.');
});

test('leaves no gap for a verse that the version omits', () => {
  expect(buildPassage(buildVerse(36, 'A.'), buildVerse(37, ''), buildVerse(38, 'B.')).text).toBe('A. B.');
});

test('a quotation names the reference and the version', () => {
  expect(formatQuotation(buildPassage(buildVerse(1, 'One.'), buildVerse(2, 'Two.')))).toBe(
    'One. Two.\n— Acts 8:1–2 (WEB)',
  );
});
