import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';

const FAILURE_MESSAGE = /That change couldn’t be saved/;

/** Opens a note's menu while every write to `tableName` fails. */
async function openMenuWithFailure(tableName: string) {
  const { context } = await renderScreen(
    { name: 'NoteDetail', params: { noteId: 'note' } },
    { seed: (seedContext) => saveTestNote(seedContext, { id: 'note', title: 'Hope' }) },
  );
  await injectWriteFailure(context.database, tableName);
  await pressControl('More');
  return context;
}

test('reports a failed deletion and keeps the note in the list', async () => {
  await openMenuWithFailure('notes');
  await pressControl('Delete');
  await screen.findByText(FAILURE_MESSAGE);
  expect(await screen.findByRole('button', { name: 'Hope' })).toBeOnTheScreen();
});

test('keeps the typed name and leaves no series when assigning the note fails', async () => {
  const { database } = await openMenuWithFailure('notes');
  await pressControl('Add to a series');
  await pressControl('New series');
  fireEvent.changeText(await screen.findByLabelText('Series name'), 'Easter');
  await pressControl('Create series');
  // A modal sheet hides the snackbar above it from the accessibility tree, so useSnackbar announces it.
  await screen.findByText(FAILURE_MESSAGE, { includeHiddenElements: true });
  expect(screen.getByLabelText('Series name')).toHaveDisplayValue('Easter');
  expect(await database.getAll('SELECT id FROM series')).toEqual([]);
});

test('keeps the typed name when creating a folder fails', async () => {
  await openMenuWithFailure('folders');
  await pressControl('Move to a folder');
  await pressControl('New folder');
  fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Sundays');
  await pressControl('Create folder');
  await screen.findByText('The folder couldn’t be saved. Please try again.');
  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Sundays');
});
