import { BOOKS, getBook, getVerseCount } from './books';

test('holds the 66 books, 1,189 chapters and 31,102 verses of the KJV', () => {
  const verseCounts = BOOKS.flatMap((book) => book.verseCounts);
  expect([BOOKS.length, verseCounts.length, verseCounts.reduce((sum, count) => sum + count)]).toEqual([
    66, 1189, 31102,
  ]);
});

test('starts the New Testament at Matthew', () => {
  expect(BOOKS.find((book) => book.testament === 'new')).toMatchObject({ number: 40, name: 'Matthew' });
});

test('counts no verses in a chapter that does not exist', () => {
  expect([getVerseCount(43, 22), getVerseCount(43, 0), getVerseCount(67, 1)]).toEqual([0, 0, 0]);
});

test('throws for a book number outside the canon', () => {
  expect(() => getBook(67)).toThrow('Invalid bookNumber 67');
});
