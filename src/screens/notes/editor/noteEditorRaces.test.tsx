import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveTestNote } from '../../../../test/factories/saveTestNote';
import { injectWriteFailure } from '../../../../test/injectWriteFailure';
import { pressControl } from '../../../../test/pressControl';
import { pressLabel } from '../../../../test/readerTestActions';
import { renderScreen } from '../../../../test/renderScreen';
import { typeNoteBody } from '../../../../test/typeNoteBody';
import { createFolderRepository } from '../../../database/folders/createFolderRepository';
import { createNoteRepository } from '../../../database/notes/createNoteRepository';
import type { RepositoryContext } from '../../../database/RepositoryContext';
import { restartApp } from '../../../stores/launchStore';

const EDITOR = { name: 'NoteEditor', params: { noteId: 'note' } } as const;

/** Opens the note's menu above its own editor, through the reader's margin. */
async function openMenuAboveEditor(): Promise<RepositoryContext> {
  const { context } = await renderScreen(EDITOR, {
    async seed(seedContext) {
      await createFolderRepository(seedContext).createFolder('Sundays');
      await saveTestNote(seedContext, { id: 'note', title: 'Peace', body: 'Romans 5:2' });
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Peace, revised');
  await pressControl('Open Romans 5:2');
  await pressLabel('Your notes on verse 2');
  await pressLabel(/^Peace/);
  await pressControl('More');
  return context;
}

test('keeps a folder that was chosen above the open editor', async () => {
  const context = await openMenuAboveEditor();
  await pressControl('Move to a folder');
  await pressControl('Sundays', 'radio');
  await waitFor(() => expect(screen.queryByText('No folder')).toBeNull());
  await pressControl('Edit');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Peace, revised' });
  expect((await createNoteRepository(context).getNote('note'))?.folderId).toEqual(expect.any(String));
});

test('takes no more text for a note that was trashed above the open editor', async () => {
  await openMenuAboveEditor();
  await pressControl('Delete');
  await screen.findByText('Note moved to the trash');
  await pressControl('Back');
  expect(await screen.findByText('This note was deleted')).toBeOnTheScreen();
});

test('returns to the draft on Undo of a deletion above the open editor', async () => {
  await openMenuAboveEditor();
  await pressControl('Delete');
  await screen.findByText('Note moved to the trash');
  await pressControl('Back');
  await pressControl('Undo');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Peace, revised');
});

test('saves once on a double press', async () => {
  const { context } = await renderScreen(EDITOR);
  await context.database.execute(`
    CREATE TEMP TABLE updates (id TEXT);
    CREATE TEMP TRIGGER record_update AFTER UPDATE OF body ON notes BEGIN INSERT INTO updates VALUES (new.id); END
  `);
  await typeNoteBody('Grace');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await screen.findByRole('button', { name: 'Edit' });
  expect(await context.database.getAll('SELECT id FROM updates')).toEqual([]);
});

test('saves an autocorrection that arrives while Save is writing', async () => {
  const { context } = await renderScreen(EDITOR);
  await typeNoteBody('Grase');
  await screen.findByText('Draft saved');
  const { runTransaction } = context.database;
  jest.spyOn(context.database, 'runTransaction').mockImplementationOnce((work) => {
    fireEvent.changeText(screen.getByLabelText('Note'), 'Grace');
    return runTransaction(work);
  });
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Edit' });
  expect(await createNoteRepository(context).getEditableNote('note')).toMatchObject({
    savedContent: { body: 'Grace' },
    draftContent: null,
  });
});

test('writes the latest text after Discard fails', async () => {
  const { context } = await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await screen.findByText('Draft saved');
  const endFailure = await injectWriteFailure(context.database, 'note_drafts');
  await typeNoteBody('Grace and peace');
  await pressControl('Discard changes');
  await pressControl('Discard');
  await screen.findByText(/That change couldn’t be saved/);
  await endFailure();
  await screen.findByText('Draft saved');
  const { draftContent } = await createNoteRepository(context).getEditableNote('note');
  expect(draftContent?.body).toBe('Grace and peace');
});

test('writes no draft into a journal that was replaced beneath the open editor', async () => {
  const { context } = await renderScreen(EDITOR);
  await typeNoteBody('Grace');
  await screen.findByText('Draft saved');
  await context.database.run('DELETE FROM note_drafts');
  await act(async () => restartApp());
  await waitFor(() => expect(screen.queryByText('Draft saved')).toBeNull());
  expect(await createNoteRepository(context).hasDraft('note')).toBe(false);
});
