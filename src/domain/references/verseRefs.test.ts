import { appendNewRefs, getNextChapter, getPreviousChapter, mergeVerses } from './verseRefs';
import { verseRefSchema } from './verseRefSchema';

test('steps from the last chapter of a book to the next book', () => {
  expect(getNextChapter({ book: 39, chapter: 4 })).toEqual({ book: 40, chapter: 1 });
});

test('steps from the first chapter of a book to the last of the previous book', () => {
  expect(getPreviousChapter({ book: 2, chapter: 1 })).toEqual({ book: 1, chapter: 50 });
});

test('has no chapter before Genesis 1 or after Revelation 22', () => {
  expect([getPreviousChapter({ book: 1, chapter: 1 }), getNextChapter({ book: 66, chapter: 22 })]).toEqual([
    null,
    null,
  ]);
});

test('merges unordered verses into ascending runs', () => {
  expect(mergeVerses({ book: 1, chapter: 1 }, [10, 2, 1, 3, 2])).toStrictEqual([
    { book: 1, chapter: 1, verseStart: 1, verseEnd: 3 },
    { book: 1, chapter: 1, verseStart: 10 },
  ]);
});

test('appends only the refs that are not present', () => {
  const [first, second] = [
    { book: 1, chapter: 1, verseStart: 1 },
    { book: 1, chapter: 1, verseStart: 1, verseEnd: 2 },
  ];
  expect(appendNewRefs([first], [{ ...first }, second])).toEqual([first, second]);
});

test.each([
  [{ book: 19, chapter: 119, verseStart: 176 }, true],
  [{ book: 19, chapter: 119, verseStart: 177 }, false],
  [{ book: 19, chapter: 23, verseStart: 4, verseEnd: 2 }, false],
  [{ book: 19, chapter: 23, verseStart: 1.5 }, false],
])('validates %j as %s', (ref, isValid) => {
  expect(verseRefSchema.safeParse(ref).success).toBe(isValid);
});
