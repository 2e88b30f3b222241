import fc from 'fast-check';

import { createTestContext, type TestContext } from '../../test/createTestContext';
import { openAssetDatabase } from '../../test/createTestDatabase';
import { saveTestNote } from '../../test/factories/saveTestNote';
import { saveTestReflection } from '../../test/factories/saveTestReflection';
import { seedPrayer } from '../../test/seedPrayer';
import { createHighlightRepository } from '../database/bible/createHighlightRepository';
import { createScriptureRepository } from '../database/bible/createScriptureRepository';
import { createNoteTrashRepository } from '../database/notes/createNoteTrashRepository';
import { createPrayerRepository } from '../database/prayers/createPrayerRepository';
import { createSeriesRepository } from '../database/series/createSeriesRepository';
import { listMatchedWords } from '../domain/search/snippets';
import type { JournalFilters, JournalResult, ResultGroup } from '../models/JournalSearch';
import { createSearchService } from './createSearchService';

const scripture = createScriptureRepository(openAssetDatabase('scripture.db'));
const ROMANS_5 = { book: 45, chapter: 5, verseStart: 1, verseEnd: 11 };
const OKAFOR = [{ name: 'Pastor Okafor', key: 'okafor' }];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function searchGroups(text: string, filters: JournalFilters = {}): Promise<ResultGroup[]> {
  return createSearchService(context, scripture).searchEverything({ text, filters, version: 'KJV' });
}

async function listKinds(text: string, filters?: JournalFilters): Promise<string[]> {
  return (await searchGroups(text, filters)).map(({ kind }) => kind);
}

async function listNotes(text: string, filters?: JournalFilters): Promise<JournalResult[]> {
  const groups = await searchGroups(text, filters);
  return (groups.find(({ kind }) => kind === 'note')?.results ?? []) as JournalResult[];
}

async function listTitles(text: string, filters?: JournalFilters): Promise<string[]> {
  return (await listNotes(text, filters)).map(({ title }) => title.text);
}

test('groups the results of every kind', async () => {
  const noteId = await saveTestNote(context, { title: 'Hope', lessonText: 'Hope is learned.' });
  await createSeriesRepository(context).createSeries('Songs of hope', [noteId]);
  await seedPrayer(context, { title: 'Hope for Ben' }, 'prayer');
  await createPrayerRepository(context).recordAnswer('prayer', { text: 'Hope returned', date: '2027-01-11' });
  await saveTestReflection(context, 'Teach me to hope.');
  await createHighlightRepository(context).setColors(ROMANS_5, { 5: 'green' });

  expect(await listKinds('hope')).toEqual(
    'note lesson prayer answer reflection series highlight verse'.split(' '),
  );
});

test('finds a word at every stage of typing it', async () => {
  await saveTestNote(context, { title: 'Debt', body: 'On forgiveness' });
  for (let length = 1; length <= 'forgiveness'.length; length++) {
    expect(await listTitles('forgiveness'.slice(0, length))).toEqual(['Debt']);
  }
});

test.each([
  ['an inflection', 'worried ', 'I worry', ['worry']],
  ['a prefix', 'pray', 'A prayer, and no praise', ['prayer']],
  ['a word with diacritics', 'naive', 'Not naïve', ['naïve']],
  ['a possessive', "mum's", 'At Mum’s', ['mum']],
  ['a contraction', "don't", 'Don’t fret', ['don’t']],
  ['a quoted phrase', '"new owner"', 'An owner, a new owner', ['new owner']],
])('marks %s in the snippet', async (_description, text, body, expectedWords) => {
  await saveTestNote(context, { title: 'Title', body });
  expect((await listNotes(text)).flatMap(({ snippet }) => listMatchedWords(snippet))).toEqual(expectedWords);
});

test('crops a long body around the match', async () => {
  await saveTestNote(context, {
    body: `${'Before this. '.repeat(50)}The lilies grow. ${'After it. '.repeat(50)}`,
  });
  const [result] = await listNotes('lilies');
  expect(result?.snippet.text).toMatch(/^…The lilies grow\..{35,95}…$/);
});

test('reports the theme that matched', async () => {
  await saveTestNote(context, { themes: ['Hope', 'Holy Spirit'] });
  expect(await listNotes('spirit')).toMatchObject([{ matchedThemes: ['Holy Spirit'] }]);
});

test('requires every word, in any field', async () => {
  await saveTestNote(context, { title: 'Lilies', lessonText: 'Stay in today.' });
  await saveTestNote(context, { title: 'Lilies alone' });
  expect(await listTitles('lilies today')).toEqual(['Lilies']);
});

test('lists a note that matches only in its lesson under lessons alone', async () => {
  await saveTestNote(context, { title: 'Title', lessonText: 'Zebra crossing' });
  expect(await listKinds('zebra')).toEqual(['lesson']);
});

test('puts a title match before a newer body match', async () => {
  await saveTestNote(context, { title: 'Newer', body: 'grace', date: '2027-01-10' });
  await saveTestNote(context, { title: 'Grace', date: '2020-01-05' });
  expect(await listTitles('grace')).toEqual(['Grace', 'Newer']);
});

test('finds an untitled note by its book, and names it by its passage', async () => {
  await saveTestNote(context, { refs: [ROMANS_5] });
  expect(await listTitles('romans')).toEqual(['Romans 5:1–11']);
});

test('treats a reference as a passage, not as words', async () => {
  await saveTestNote(context, { title: 'Inside', refs: [ROMANS_5] });
  await saveTestNote(context, { title: 'Outside', refs: [{ ...ROMANS_5, verseEnd: 2 }] });
  expect(await listTitles('Rom 5:8')).toEqual(['Inside']);
});

test('combines the speaker, book, theme and date filters without a query', async () => {
  const note = { speaker: 'Ps. Okafor', refs: [ROMANS_5], themes: ['Hope'], date: '2026-12-31' };
  await saveTestNote(context, { ...note, title: 'Expected' });
  await saveTestNote(context, { ...note, speaker: 'Lindqvist' });
  await saveTestNote(context, { ...note, refs: [{ ...ROMANS_5, book: 43 }] });
  await saveTestNote(context, { ...note, themes: ['Joy'] });
  await saveTestNote(context, { ...note, date: '2027-01-01' });
  const dates = { startDate: '2026-01-01', endDate: '2026-12-31' };
  expect(await listTitles('', { speakers: OKAFOR, book: 45, theme: 'hope', dates })).toEqual(['Expected']);
});

test('filters an answer by the date of the answer, not of its prayer', async () => {
  await seedPrayer(context, { title: 'Hope for Ben' }, 'prayer');
  await createPrayerRepository(context).recordAnswer('prayer', { text: 'Hope returned', date: '2027-02-01' });
  const dates = { startDate: '2027-01-01', endDate: '2027-01-31' };
  expect(await listKinds('hope', { dates })).toEqual(['prayer']);
});

test('filters a series by its notes', async () => {
  const noteId = await saveTestNote(context, { speaker: 'Lindqvist' });
  await createSeriesRepository(context).createSeries('Ascent', [noteId]);
  expect(await listKinds('ascent', { speakers: OKAFOR })).toEqual([]);
});

test('limits Bible results to the book filter', async () => {
  expect(await searchGroups('wept', { book: 43 })).toMatchObject([{ kind: 'verse', totalCount: 2 }]);
});

test('filters highlights by the local date on which they were made', async () => {
  context.clock.setTime('2027-01-10T23:59:00');
  await createHighlightRepository(context).setColors(ROMANS_5, { 1: 'green' });
  context.clock.setTime('2027-01-11T00:00:00');
  await createHighlightRepository(context).setColors(ROMANS_5, { 2: 'green' });
  const groups = await searchGroups('', { dates: { startDate: '2027-01-10', endDate: '2027-01-10' } });
  expect(groups).toMatchObject([{ kind: 'highlight', results: [{ ref: { verseStart: 1 } }] }]);
});

test('counts highlights past the Bible search page size', async () => {
  const colors = Object.fromEntries(Array.from({ length: 176 }, (_, index) => [index + 1, 'blue' as const]));
  await createHighlightRepository(context).setColors({ book: 19, chapter: 119 }, colors);
  const verses = await scripture.getVerses('KJV', [{ book: 19, chapter: 119, verseStart: 1, verseEnd: 176 }]);
  const totalCount = verses.filter(({ text }) => /\bthy\b/i.test(text)).length;
  expect((await searchGroups('thy '))[0]).toMatchObject({ kind: 'highlight', totalCount });
});

test('pages through one kind without repeating a result', async () => {
  for (const title of ['A', 'B', 'C']) await saveTestNote(context, { title, body: 'zebra' });
  const request = { text: 'zebra', filters: {}, version: 'KJV' } as const;
  const page = await createSearchService(context, scripture).searchKind(request, 'note', {
    limit: 2,
    offset: 2,
  });
  expect(page).toMatchObject({ totalCount: 3, results: [{ title: { text: 'A' } }] });
});

test('leaves out a trashed note, and a series with no other note', async () => {
  const noteId = await saveTestNote(context, { title: 'Zebra', lessonText: 'Zebra' });
  await createSeriesRepository(context).createSeries('Zebra', [noteId]);
  await createNoteTrashRepository(context).trashNote(noteId);
  expect(await listKinds('zebra')).toEqual([]);
});

test('accepts arbitrary input', async () => {
  await saveTestNote(context, { title: 'Hope' });
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom('"', '*', ' AND ', 'NOT ', 'NEAR(', '{title}:', '^', "'", 'hope', 'John 3'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragmentArbitrary), async (fragments) => {
      for (const group of await searchGroups(fragments.join(''))) {
        expect(group.results.length).toBe(Math.min(group.totalCount, 3));
      }
    }),
    { numRuns: 300 },
  );
});
