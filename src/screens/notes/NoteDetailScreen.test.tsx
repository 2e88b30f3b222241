import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { createFolderRepository } from '../../database/folders/createFolderRepository';
import { createSuggestionRepository } from '../../database/notes/createSuggestionRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';

async function seedJournal(context: RepositoryContext) {
  const folderId = await createFolderRepository(context).createFolder('Sundays');
  await saveTestNote(context, { speaker: 'Okafor', body: 'Romans 5', folderId });
  await saveTestNote(context, { id: 'note', title: 'Alive', speaker: 'Okafor', body: 'Romans 6' });
}

function renderNote(isJustSaved: boolean) {
  return renderScreen({ name: 'NoteDetail', params: { noteId: 'note', isJustSaved } }, { seed: seedJournal });
}

test('applies both suggestions from one sheet', async () => {
  await renderNote(true);
  await pressControl('Create series');
  await pressControl('Move to Sundays');
  await screen.findByRole('heading', { name: 'Series' });
  await pressControl('Back');
  expect(await screen.findByText('Message 2 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Sundays')).toBeOnTheScreen();
});

test('records both suggestions as declined on No thanks', async () => {
  const { context } = await renderNote(true);
  await pressControl('No thanks');
  await screen.findByRole('heading', { name: 'Alive' });
  expect(await createSuggestionRepository(context).getSuggestions('note')).toEqual({
    series: null,
    folder: null,
  });
});

test('starts a series from the menu', async () => {
  await renderNote(false);
  await pressControl('More');
  await pressControl('Add to a series');
  await pressControl('New series');
  fireEvent.changeText(await screen.findByLabelText('Series name'), 'Easter');
  await pressControl('Create series');
  expect(await screen.findByRole('button', { name: 'Easter, Message 1 of 1' })).toBeOnTheScreen();
});

test('explains a note that no longer exists', async () => {
  await renderScreen({ name: 'NoteDetail', params: { noteId: 'missing' } });
  expect(await screen.findByText('This note was deleted')).toBeOnTheScreen();
});
