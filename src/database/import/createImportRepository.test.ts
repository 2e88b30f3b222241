import { createTestContext } from '../../../test/createTestContext';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import type { Outline } from '../../models/Outline';
import { createNoteListRepository } from '../notes/createNoteListRepository';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import type { RepositoryContext } from '../RepositoryContext';
import { createImportRepository } from './createImportRepository';

function buildOutline(title: string): Outline {
  return { title, date: '2026-05-17', speaker: '', refs: [], themes: [], body: '' };
}

async function listTitles(context: RepositoryContext): Promise<string[]> {
  const { notes } = await createNoteListRepository(context).listNotes(null);
  return notes.map((note) => note.title);
}

test('adds the notes of one date in the order of the file', async () => {
  const context = await createTestContext();
  await createImportRepository(context).importOutlines(['A', 'B', 'C', 'D'].map(buildOutline));
  expect(await listTitles(context)).toEqual(['D', 'C', 'B', 'A']);
});

test('adds no note when the last write fails', async () => {
  const context = await createTestContext();
  await context.database.execute(`
    CREATE TEMP TRIGGER fail_last_note BEFORE INSERT ON notes WHEN new.title = 'C'
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END
  `);
  await expect(
    createImportRepository(context).importOutlines(['A', 'B', 'C'].map(buildOutline)),
  ).rejects.toThrow('disk is full');
  expect(await listTitles(context)).toEqual([]);
});

test('flags a saved note as existing, but not a trashed one', async () => {
  const context = await createTestContext();
  await saveTestNote(context, buildOutline('Saved'));
  await createNoteTrashRepository(context).trashNote(await saveTestNote(context, buildOutline('Trashed')));
  const candidates = await createImportRepository(context).previewOutlines(
    ['Saved', 'Trashed'].map(buildOutline),
  );
  expect(candidates.map((candidate) => candidate.repeats)).toEqual(['journal', null]);
});
