import { createTestContext } from '../../../test/createTestContext';
import { buildStroke } from '../../../test/factories/buildStroke';
import { HANDWRITTEN_CONTENT, saveHandwrittenNote } from '../../../test/factories/saveHandwrittenNote';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { createThumbnail } from '../../domain/handwriting/createThumbnail';
import { diffStrokes } from '../../domain/handwriting/diffStrokes';
import { createNoteListRepository } from '../notes/createNoteListRepository';
import { createNoteRepository } from '../notes/createNoteRepository';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';

const SAVED_STROKES = [buildStroke(1), buildStroke(2, { pageIndex: 1, color: 'red' })];
const DRAFT_STROKES = [...SAVED_STROKES.slice(1), buildStroke(3, { pageIndex: 1, points: [[5.5, 6, 0.25]] })];

/** A saved note whose draft erases one stroke and adds another. */
async function createFixture() {
  const context = await createTestContext();
  const notes = createNoteRepository(context);
  await saveHandwrittenNote(context, 'note', SAVED_STROKES);
  await notes.saveDraft('note', HANDWRITTEN_CONTENT, diffStrokes(SAVED_STROKES, DRAFT_STROKES));
  const getThumbnail = async () =>
    (await createNoteListRepository(context).listNotes(null)).notes[0]?.thumbnail;
  return { context, notes, getThumbnail };
}

test('keeps the draft strokes apart from the saved ones', async () => {
  const { notes } = await createFixture();
  expect(await notes.getEditableNote('note')).toMatchObject({
    savedStrokes: SAVED_STROKES,
    draftStrokes: DRAFT_STROKES,
  });
});

test('commits the draft strokes on save', async () => {
  const { notes } = await createFixture();
  await notes.saveNote('note', HANDWRITTEN_CONTENT);
  expect(await notes.getSavedStrokes('note')).toEqual(DRAFT_STROKES);
});

test('restores erased strokes and drops added ones on discard', async () => {
  const { notes } = await createFixture();
  await notes.discardDraft('note');
  await notes.saveNote('note', HANDWRITTEN_CONTENT);
  expect(await notes.getSavedStrokes('note')).toEqual(SAVED_STROKES);
});

test('keeps a saved stroke that was erased and added back, through a discard', async () => {
  const { notes } = await createFixture();
  await notes.saveDraft('note', HANDWRITTEN_CONTENT, diffStrokes(DRAFT_STROKES, SAVED_STROKES));
  await notes.discardDraft('note');
  expect(await notes.getSavedStrokes('note')).toEqual(SAVED_STROKES);
});

test('keeps both revisions when a save fails', async () => {
  const { context, notes } = await createFixture();
  await injectWriteFailure(context.database, 'note_thumbnails');
  await expect(notes.saveNote('note', HANDWRITTEN_CONTENT)).rejects.toThrow('disk is full');
  expect(await notes.getEditableNote('note')).toMatchObject({
    savedStrokes: SAVED_STROKES,
    draftStrokes: DRAFT_STROKES,
  });
});

test('lists a draft with a thumbnail of its first page that has ink', async () => {
  const { getThumbnail } = await createFixture();
  expect(await getThumbnail()).toEqual(createThumbnail(DRAFT_STROKES));
});

test('lists a note without a draft with its saved thumbnail', async () => {
  const { notes, getThumbnail } = await createFixture();
  await notes.discardDraft('note');
  expect(await getThumbnail()).toEqual(createThumbnail(SAVED_STROKES.slice(0, 1)));
});

test('deletes every stroke with a note that leaves the trash for good', async () => {
  const { context } = await createFixture();
  const trash = createNoteTrashRepository(context);
  await trash.trashNote('note');
  await trash.deleteNote('note');
  expect(await context.database.getAll('SELECT id FROM note_strokes')).toEqual([]);
});
