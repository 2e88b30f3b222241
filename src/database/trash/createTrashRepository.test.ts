import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { createNoteListRepository } from '../notes/createNoteListRepository';
import { createNoteRepository } from '../notes/createNoteRepository';
import { createSeriesRepository } from '../series/createSeriesRepository';
import { createTrashRepository, type TrashRepository } from './createTrashRepository';

const NOTE = { kind: 'note', id: 'note' } as const;

let context: TestContext;
let trash: TrashRepository;
let seriesId: string;
beforeEach(async () => {
  context = await createTestContext();
  trash = createTrashRepository(context);
  await saveTestNote(context, { id: NOTE.id, title: 'Hope' });
  await createNoteRepository(context).saveDraft(NOTE.id, buildNoteContent({ title: 'Hope, revised' }));
  seriesId = await createSeriesRepository(context).createSeries('Romans', [NOTE.id]);
  await trash.trashItem(NOTE);
});

test('leaves a trashed note and its draft out of the note list', async () => {
  expect((await createNoteListRepository(context).listNotes(null)).notes).toEqual([]);
});

test('leaves a trashed note out of its series', async () => {
  expect((await createSeriesRepository(context).getSeries(seriesId))?.notes).toEqual([]);
});

test('restores a note into its series', async () => {
  await trash.restoreItem(NOTE);
  expect(await createNoteRepository(context).getNote(NOTE.id)).toMatchObject({ title: 'Hope', seriesId });
});

test('keeps a note for 30 days', async () => {
  context.clock.setTime('2027-02-10T09:00:00');
  await trash.purgeExpiredItems();
  expect(await trash.listItems()).toMatchObject([{ ...NOTE, title: 'Hope' }]);
});

test('purges a note and its draft after 30 days', async () => {
  context.clock.setTime('2027-02-10T09:00:01');
  await trash.purgeExpiredItems();
  await trash.restoreItem(NOTE);
  expect(await createNoteRepository(context).getEditableNote(NOTE.id)).toEqual({
    savedContent: null,
    draftContent: null,
    savedStrokes: [],
    draftStrokes: [],
  });
});

test('does not permanently delete a note that was restored', async () => {
  await trash.restoreItem(NOTE);
  await trash.deleteItems([NOTE]);
  expect(await createNoteRepository(context).getNote(NOTE.id)).not.toBeNull();
});

test('lists the 200 most recently trashed notes', async () => {
  context.clock.setTime('2027-01-12T09:00:00');
  for (let index = 0; index < 200; index++)
    await trash.trashItem({ kind: 'note', id: await saveTestNote(context, { title: 'Later' }) });
  expect((await trash.listItems()).map((item) => item.title)).toEqual(Array(200).fill('Later'));
});
