import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pickDateTime } from '../../../test/pickDateTime';
import { pressControl } from '../../../test/pressControl';
import { renderScreen, setAppState } from '../../../test/renderScreen';
import { typeNoteBody } from '../../../test/typeNoteBody';
import { createNoteRepository } from '../../database/notes/createNoteRepository';

const EDITOR = { name: 'NoteEditor', params: { noteId: 'note' } } as const;

test('saves the details with the note', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await pressControl('Details');
  fireEvent.changeText(await screen.findByLabelText('Speaker'), 'Pastor Okafor');
  fireEvent.changeText(screen.getByLabelText('Church'), 'Hillside');
  await pressControl('Done');
  await pressControl('Date, Jan 11');
  await pickDateTime(new Date(2027, 0, 3));
  await pressControl('Save');
  expect(await screen.findByText('Pastor Okafor · Sun, Jan 3 · Hillside')).toBeOnTheScreen();
});

test('inserts the verse at the caret as a quotation', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('John 11:35');
  await pressControl('Insert');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('John 11:35\n> Jesus wept. (KJV)\n');
});

test('shows inline links once the body loses focus', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('See John 3:16 and John 22:1');
  fireEvent(screen.getByLabelText('Note'), 'blur');
  expect(screen.getByRole('link')).toHaveTextContent('John 3:16');
});

test('writes the draft on going to the background', async () => {
  const { context } = await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await setAppState('background');
  expect((await createNoteRepository(context).getEditableNote('note')).draftContent?.body).toBe('Grace');
});

test('keeps the draft on Back and marks it in the list', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: /Untitled note/ })).toHaveTextContent(/Grace.*Draft/);
});

test('leaves nothing behind when the typed text was erased again', async () => {
  const { context } = await renderScreen(EDITOR);
  await typeNoteBody('G');
  await screen.findByText('Draft saved');
  await typeNoteBody('');
  await pressControl('Back');
  await screen.findByText('Your first sermon starts here');
  expect((await createNoteRepository(context).getEditableNote('note')).draftContent).toBeNull();
});

test('returns to the saved text on Discard changes', async () => {
  await renderScreen(EDITOR, {
    seed: (context) => saveTestNote(context, { id: 'note', title: 'Saved title' }),
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Changed title');
  await screen.findByText('Draft saved');
  await pressControl('Discard changes');
  await pressControl('Discard');
  await screen.findByRole('heading', { name: 'Saved title' });
  await pressControl('Edit');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Saved title');
});

test('shows a failed draft write and retries it', async () => {
  const { context } = await renderScreen(EDITOR);
  const endFailure = await injectWriteFailure(context.database, 'note_drafts');
  await typeNoteBody('Grace');
  await screen.findByText(/Your latest changes aren’t saved yet/);
  await endFailure();
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

test('asks before leaving text that could not be written', async () => {
  const { context } = await renderScreen(EDITOR);
  await injectWriteFailure(context.database, 'note_drafts');
  await typeNoteBody('Grace');
  await pressControl('Back');
  await pressControl('Keep writing');
  await waitFor(() => expect(screen.getByLabelText('Note')).toHaveDisplayValue('Grace'));
});

test('keeps the text when Save fails', async () => {
  const { context } = await renderScreen(EDITOR);
  await injectWriteFailure(context.database, 'notes');
  await typeNoteBody('Grace');
  await pressControl('Save');
  await screen.findByText('The note couldn’t be saved. Your text is still here.');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Grace');
});

test('saves on a second press after Save failed', async () => {
  const { context } = await renderScreen(EDITOR);
  const endFailure = await injectWriteFailure(context.database, 'notes');
  await typeNoteBody('Grace');
  await pressControl('Save');
  await screen.findByText('The note couldn’t be saved. Your text is still here.');
  await endFailure();
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('keeps a draft that differs only in its date', async () => {
  await renderScreen(EDITOR, {
    seed: (context) => saveTestNote(context, { id: 'note', title: 'Hope', date: '2027-01-10' }),
  });
  await pressControl('Date, Jan 10');
  await pickDateTime(new Date(2027, 0, 3));
  await pressControl('Back');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Hope' })).toHaveTextContent(/Draft/));
  await pressControl('Hope');
  expect(await screen.findByRole('button', { name: 'Date, Jan 3' })).toBeOnTheScreen();
});

test('discards a never-saved draft that was reopened from the list', async () => {
  await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await pressControl('Back');
  await pressControl(/Untitled note/);
  await pressControl('Discard changes');
  await pressControl('Discard');
  expect(await screen.findByText('Your first sermon starts here')).toBeOnTheScreen();
});
