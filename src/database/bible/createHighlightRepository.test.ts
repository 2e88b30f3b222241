import { createTestContext } from '../../../test/createTestContext';
import {
  createHighlightRepository,
  HIGHLIGHT_PAGE_SIZE,
  type HighlightRepository,
} from './createHighlightRepository';

const JOHN_3 = { book: 43, chapter: 3 };
const PSALM_119 = { book: 19, chapter: 119 };

let repository: HighlightRepository;

beforeEach(async () => {
  repository = createHighlightRepository(await createTestContext());
});

test('a second color replaces the first', async () => {
  await repository.setColors(JOHN_3, { 16: 'green' });
  await repository.setColors(JOHN_3, { 16: 'pink' });
  expect(await repository.listHighlights(null)).toEqual([
    expect.objectContaining({ ref: { ...JOHN_3, verseStart: 16 }, color: 'pink' }),
  ]);
});

test('null removes the highlight of that verse only', async () => {
  await repository.setColors(JOHN_3, { 16: 'green', 17: 'green' });
  await repository.setColors(PSALM_119, { 16: 'blue' });
  await repository.setColors(JOHN_3, { 16: null });
  expect(await repository.getHighlightRefs()).toEqual([
    { ...PSALM_119, verseStart: 16 },
    { ...JOHN_3, verseStart: 17 },
  ]);
});

test('a failed insert rolls back the removals of the same change', async () => {
  await repository.setColors(JOHN_3, { 16: 'green' });
  await expect(repository.setColors(JOHN_3, { 16: null, 0: 'blue' })).rejects.toThrow('CHECK');
  expect(await repository.getChapterColors(JOHN_3)).toEqual({ 16: 'green' });
});

test('filters the list by color', async () => {
  await repository.setColors(JOHN_3, { 1: 'green', 2: 'blue', 3: 'green' });
  expect((await repository.listHighlights('green')).map(({ ref }) => ref.verseStart)).toEqual([1, 3]);
});

test('counts each color in use', async () => {
  await repository.setColors(JOHN_3, { 1: 'green', 2: 'blue', 3: 'green' });
  expect(await repository.countByColor()).toEqual({ green: 2, blue: 1 });
});

test('the second page continues after the first', async () => {
  const verses = Array.from({ length: HIGHLIGHT_PAGE_SIZE + 1 }, (_, index) => index + 1);
  await repository.setColors(PSALM_119, Object.fromEntries(verses.map((verse) => [verse, 'yellow'])));
  const firstPage = await repository.listHighlights(null);
  const secondPage = await repository.listHighlights(null, firstPage.at(-1)?.ref);
  expect([...firstPage, ...secondPage].map(({ ref }) => ref.verseStart)).toEqual(verses);
});
