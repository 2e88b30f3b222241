import fc from 'fast-check';

import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { saveTestReflection } from '../../../test/factories/saveTestReflection';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { seedPrayer } from '../../../test/seedPrayer';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import { createPrayerRepository } from '../prayers/createPrayerRepository';
import { createPrayerTrashRepository } from '../prayers/createPrayerTrashRepository';
import { createSeriesRepository } from '../series/createSeriesRepository';
import { createStudyRepository } from '../study/createStudyRepository';
import { clearSearchIndex } from './searchIndex';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

afterEach(() =>
  context.database.execute(`
    INSERT INTO search_stems (search_stems, rank) VALUES ('integrity-check', 1);
    INSERT INTO search_words (search_words, rank) VALUES ('integrity-check', 1);
  `),
);

async function countMatches(word: string): Promise<number> {
  return (await context.database.getAll('SELECT rowid FROM search_words(?)', [word])).length;
}

async function countIndexPagesWith(word: string): Promise<number> {
  const rows = await context.database.getAll(
    `SELECT 1 FROM (SELECT block FROM search_words_data UNION ALL SELECT block FROM search_stems_data)
     WHERE instr(block, CAST(? AS BLOB))`,
    [word],
  );
  return rows.length;
}

test('replaces the words of an edited note', async () => {
  await saveTestNote(context, { id: 'note', body: 'zebra' });
  await saveTestNote(context, { id: 'note', body: 'lilies' });
  expect([await countMatches('zebra'), await countMatches('lilies')]).toEqual([0, 1]);
});

test('indexes a note again when it is restored from the trash', async () => {
  const noteId = await saveTestNote(context, { body: 'zebra' });
  await createNoteTrashRepository(context).trashNote(noteId);
  await createNoteTrashRepository(context).restoreNote(noteId);
  expect(await countMatches('zebra')).toBe(1);
});

test('follows a renamed series', async () => {
  const seriesId = await createSeriesRepository(context).createSeries('Zebra', [await saveTestNote(context)]);
  await createSeriesRepository(context).renameSeries(seriesId, 'Lilies');
  expect([await countMatches('zebra'), await countMatches('lilies')]).toEqual([0, 1]);
});

test('drops the answer of a reopened prayer', async () => {
  await seedPrayer(context, {}, 'prayer');
  await createPrayerRepository(context).recordAnswer('prayer', { text: 'zebra', date: '2027-01-11' });
  await createPrayerRepository(context).reopenPrayer('prayer');
  expect(await countMatches('zebra')).toBe(0);
});

test('drops a deleted reflection', async () => {
  await createStudyRepository(context).deleteSession(await saveTestReflection(context, 'zebra'));
  expect(await countMatches('zebra')).toBe(0);
});

test('keeps no bytes of a trashed prayer’s words', async () => {
  await seedPrayer(context, { body: 'zebra' }, 'prayer');
  expect(await countIndexPagesWith('zebra')).toBe(2);
  await createPrayerTrashRepository(context).trashPrayer('prayer');
  expect(await countIndexPagesWith('zebra')).toBe(0);
});

test('keeps no bytes of any word once cleared', async () => {
  await saveTestNote(context, { body: 'zebra' });
  await context.database.runTransaction(clearSearchIndex);
  expect(await countIndexPagesWith('zebra')).toBe(0);
});

test('rolls back with a note whose save fails', async () => {
  await saveTestNote(context, { id: 'note', body: 'zebra' });
  await injectWriteFailure(context.database, 'note_themes');
  await expect(saveTestNote(context, { id: 'note', body: 'lilies', themes: ['Hope'] })).rejects.toThrow(
    'full',
  );
  expect([await countMatches('zebra'), await countMatches('lilies')]).toEqual([1, 0]);
});

test('rolls a note back when the index cannot be written', async () => {
  await injectWriteFailure(context.database, 'search_texts');
  await expect(saveTestNote(context)).rejects.toThrow('full');
  expect(await context.database.getAll('SELECT id FROM notes')).toEqual([]);
});

test('holds exactly the live notes after any sequence of edits and removals', async () => {
  const stepArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c', 'd'),
    body: fc.oneof(fc.lorem({ maxCount: 400 }), fc.string({ unit: 'binary' })),
    isTrashed: fc.boolean(),
  });
  const trash = createNoteTrashRepository(context);
  await fc.assert(
    fc.asyncProperty(stepArbitrary, async ({ id, body, isTrashed }) => {
      await saveTestNote(context, { id, title: 'Zebra', body });
      if (isTrashed) {
        await trash.trashNote(id);
        await trash.deleteNote(id);
      }
      expect(await countMatches('title: zebra')).toBe(
        (await context.database.getAll('SELECT 1 FROM notes')).length,
      );
    }),
    { numRuns: 1000 },
  );
});
