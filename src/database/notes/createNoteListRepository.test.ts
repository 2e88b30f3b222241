import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { createFolderRepository } from '../folders/createFolderRepository';
import { createNoteListRepository, type NoteListRepository } from './createNoteListRepository';
import { createNoteRepository } from './createNoteRepository';

let context: TestContext;
let list: NoteListRepository;
beforeEach(async () => {
  context = await createTestContext();
  list = createNoteListRepository(context);
});

async function listIds(folderId: string | null = null) {
  return (await list.listNotes(folderId)).notes.map((note) => note.id);
}

test('orders saved notes and never-saved drafts together, newest first', async () => {
  await saveTestNote(context, { id: 'oldest', date: '2026-12-01' });
  await saveTestNote(context, { id: 'newest', date: '2027-01-10' });
  await createNoteRepository(context).saveDraft('draft', buildNoteContent({ date: '2027-01-03' }));
  expect(await listIds()).toEqual(['newest', 'draft', 'oldest']);
});

test('lists a saved note that has a draft once, with the text of the draft', async () => {
  const noteId = await saveTestNote(context, { body: 'saved' });
  await createNoteRepository(context).saveDraft(noteId, buildNoteContent({ body: 'changed' }));
  expect((await list.listNotes(null)).notes).toMatchObject([{ excerpt: 'changed', hasDraft: true }]);
});

test('returns each note once across pages when all share a date and creation time', async () => {
  const expectedIds = await Promise.all(Array.from({ length: 45 }, () => saveTestNote(context)));
  const firstPage = await list.listNotes(null);
  const secondPage = await list.listNotes(null, firstPage.nextCursor);
  const ids = [...firstPage.notes, ...secondPage.notes].map((note) => note.id);
  expect(ids.sort()).toEqual(expectedIds.sort());
});

test('filters by folder', async () => {
  const folderId = await createFolderRepository(context).createFolder('Sundays');
  await saveTestNote(context, { id: 'inside', folderId });
  await saveTestNote(context, { id: 'outside' });
  expect(await listIds(folderId)).toEqual(['inside']);
});

test('offers recent speakers once each, most recent first', async () => {
  await saveTestNote(context, { date: '2027-01-01', speaker: 'pastor okafor' });
  await saveTestNote(context, { date: '2027-01-02', speaker: 'Rev. Lindqvist' });
  await saveTestNote(context, { date: '2027-01-03', speaker: 'Pastor Okafor' });
  await saveTestNote(context, { date: '2027-01-04', speaker: '' });
  expect((await list.getRecentValues()).speakers).toEqual(['Pastor Okafor', 'Rev. Lindqvist']);
});
