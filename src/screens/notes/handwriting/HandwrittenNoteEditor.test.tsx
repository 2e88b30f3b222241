import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { drawStroke, fireTouch, layOutCanvas } from '../../../../test/drawStroke';
import { buildStroke } from '../../../../test/factories/buildStroke';
import { saveHandwrittenNote } from '../../../../test/factories/saveHandwrittenNote';
import { injectWriteFailure } from '../../../../test/injectWriteFailure';
import { pressControl } from '../../../../test/pressControl';
import { renderScreen } from '../../../../test/renderScreen';
import { createNoteRepository } from '../../../database/notes/createNoteRepository';
import type { RepositoryContext } from '../../../database/RepositoryContext';
import * as strokeOutline from '../../../domain/handwriting/strokeOutline';
import type { Stroke } from '../../../models/Handwriting';
import type { NoteRoutes } from '../../../models/routes/NoteRoutes';

async function openEditor(savedStrokes?: Stroke[], params?: NoteRoutes['NoteEditor']) {
  const { context } = await renderScreen(
    { name: 'NoteEditor', params: { noteId: 'note', kind: 'handwritten', ...params } },
    { seed: savedStrokes && ((journal) => saveHandwrittenNote(journal, 'note', savedStrokes)) },
  );
  await layOutCanvas();
  return context;
}

function readNote(context: RepositoryContext) {
  return createNoteRepository(context).getEditableNote('note');
}

test('stores a finished stroke in the chosen colour and width as a draft', async () => {
  const context = await openEditor();
  await pressControl('Pen color and width');
  await pressControl('Red', 'radio');
  await pressControl('Bold', 'radio');
  await pressControl('Close');
  await drawStroke(100);
  await screen.findByText('Draft saved');
  expect(await readNote(context)).toMatchObject({
    savedContent: null,
    draftStrokes: [{ color: 'red', width: 'bold' }],
  });
});

test('leaves no draft when the only stroke is undone', async () => {
  const context = await openEditor();
  await drawStroke(100);
  await screen.findByText('Draft saved');
  await pressControl('Undo');
  await waitFor(async () => expect((await readNote(context)).draftContent).toBeNull());
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('redoes an undone stroke', async () => {
  const context = await openEditor();
  await drawStroke(100);
  await pressControl('Undo');
  await pressControl('Redo');
  await screen.findByText('Draft saved');
  expect((await readNote(context)).draftStrokes).toHaveLength(1);
});

test('returns to the saved strokes on Discard changes', async () => {
  const context = await openEditor([buildStroke(1)]);
  await drawStroke(300);
  await pressControl('Discard changes');
  await pressControl('Discard');
  await screen.findByRole('button', { name: 'Share' });
  expect(await readNote(context)).toMatchObject({ draftContent: null, savedStrokes: [buildStroke(1)] });
});

test('shows a failed write, and stores its stroke with the next one', async () => {
  const context = await openEditor();
  const endFailure = await injectWriteFailure(context.database, 'note_strokes');
  await drawStroke(100);
  await screen.findByText(/latest changes aren’t saved yet/);
  await endFailure();
  await drawStroke(200);
  await waitFor(async () => expect((await readNote(context)).draftStrokes).toHaveLength(2));
});

test('saves the lesson with a handwritten note', async () => {
  await openEditor();
  await drawStroke(100);
  await pressControl('Write what I’m taking away');
  fireEvent.changeText(await screen.findByLabelText('What I’m taking away'), 'Be still.');
  await pressControl('Done');
  await pressControl('Save');
  expect(await screen.findByText('Be still.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Handwritten page 1' })).toBeOnTheScreen();
});

test('adds a verse sent from the reader to the passages', async () => {
  await openEditor(undefined, { insertedRefs: [{ book: 19, chapter: 46, verseStart: 10 }] });
  expect(await screen.findByRole('button', { name: 'Psalm 46:10' })).toBeOnTheScreen();
});

test('outlines only the active stroke while drawing on a page of 2,000', async () => {
  await openEditor(Array.from({ length: 2000 }, (_, index) => buildStroke(index)));
  const outlineSpy = jest.spyOn(strokeOutline, 'createOutlinePath');
  await fireTouch('down', 20, 300);
  await fireTouch('move', 100, 300);
  await fireTouch('up', 200, 300);
  const outlinedPointCounts = outlineSpy.mock.calls.map(([stroke]) => stroke.points.length);
  outlineSpy.mockRestore();
  expect(outlinedPointCounts).toEqual([1, 2, 3]);
});
