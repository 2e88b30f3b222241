import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { createChapterRef, createVerseRef } from '../../domain/references/verseRefs';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import { createPrayerRepository } from '../prayers/createPrayerRepository';
import {
  ANNOTATION_PAGE_SIZE,
  createAnnotationRepository,
  type AnnotationRepository,
} from './createAnnotationRepository';

const ROMANS_5 = { book: 45, chapter: 5 };
const NO_ANNOTATIONS = { count: 0, markedVerses: [] };

let context: TestContext;
let repository: AnnotationRepository;

beforeEach(async () => {
  context = await createTestContext();
  repository = createAnnotationRepository(context);
});

async function listTitles(verse: number | null, offset = 0): Promise<string[]> {
  return (await repository.listAnnotations(ROMANS_5, verse, offset)).map(({ title }) => title);
}

test('counts a note once and marks every verse of its references', async () => {
  await saveTestNote(context, {
    refs: [createVerseRef(ROMANS_5, 1, 3)],
    body: 'See Romans 5:8 and Romans 6:2',
  });
  const { note } = await repository.getSummary(ROMANS_5);
  expect([note.count, note.markedVerses.sort()]).toEqual([1, [1, 2, 3, 8]]);
});

test('a whole-chapter reference counts without marking a verse', async () => {
  await saveTestNote(context, { refs: [createChapterRef(ROMANS_5)], body: '' });
  expect((await repository.getSummary(ROMANS_5)).note).toEqual({ count: 1, markedVerses: [] });
});

test('excludes a trashed note', async () => {
  await createNoteTrashRepository(context).trashNote(await saveTestNote(context, { body: 'Romans 5:1' }));
  expect((await repository.getSummary(ROMANS_5)).note).toEqual(NO_ANNOTATIONS);
});

test("a verse's list has the ranges that cover it, and no whole-chapter reference", async () => {
  await saveTestNote(context, { title: 'Range', body: 'Romans 5:1-4' });
  await saveTestNote(context, { title: 'Other verse', body: 'Romans 5:8' });
  await saveTestNote(context, { title: 'Chapter', body: 'Romans 5' });
  expect(await listTitles(3)).toEqual(['Range']);
});

test("merges a note's overlapping references", async () => {
  await saveTestNote(context, { body: 'Romans 5:1-2, then Romans 5:1-11 and Romans 5:20' });
  const [annotation] = await repository.listAnnotations(ROMANS_5, null, 0);
  expect(annotation?.refs).toEqual([createVerseRef(ROMANS_5, 1, 11), createVerseRef(ROMANS_5, 20)]);
});

test('pages from the newest date to the oldest', async () => {
  await saveTestNote(context, { title: 'Oldest', date: '2020-01-05', body: 'Romans 5:1' });
  for (let index = 0; index < ANNOTATION_PAGE_SIZE; index++)
    await saveTestNote(context, { body: 'Romans 5:1' });
  expect(await listTitles(null, ANNOTATION_PAGE_SIZE)).toEqual(['Oldest']);
});

describe('a private prayer', () => {
  beforeEach(() =>
    createPrayerRepository(context).savePrayer(
      'private-prayer',
      buildPrayerContent({ title: 'Private', ref: createVerseRef(ROMANS_5, 4), isPrivate: true }),
    ),
  );

  test('is absent from the count, the marks and the list while locked', async () => {
    expect((await repository.getSummary(ROMANS_5)).prayer).toEqual(NO_ANNOTATIONS);
    expect(await listTitles(null)).toEqual([]);
  });

  test('is present while unlocked', async () => {
    context.setPrivateUnlocked(true);
    expect((await repository.getSummary(ROMANS_5)).prayer).toEqual({ count: 1, markedVerses: [4] });
    expect(await listTitles(null)).toEqual(['Private']);
  });
});
