import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { createFolderRepository } from '../../database/folders/createFolderRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';

async function seedJournal(context: RepositoryContext) {
  const folderId = await createFolderRepository(context).createFolder('Sundays');
  await saveTestNote(context, { title: 'God with us', date: '2026-12-24', folderId });
  await saveTestNote(context, { title: 'Peace with God', date: '2027-01-03' });
  await saveTestNote(context, { title: 'Alive to God', date: '2027-01-10' });
}

test('lists notes newest first under month labels', async () => {
  await renderScreen('Notes', { seed: seedJournal });
  const texts = await screen.findAllByText(/God|^\w+ 202\d$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'January 2027',
    'Alive to God',
    'Peace with God',
    'December 2026',
    'God with us',
  ]);
});

test('rejects a folder name that is in use', async () => {
  await renderScreen('Notes', { seed: seedJournal });
  await pressControl('New folder');
  fireEvent.changeText(await screen.findByLabelText('Folder name'), 'SUNDAYS');
  await pressControl('Create folder');
  expect(await screen.findByText('You already have a folder with this name.')).toBeOnTheScreen();
});

test('shows all notes again after the selected folder is deleted', async () => {
  await renderScreen('Notes', { seed: seedJournal });
  await pressControl('Sundays', 'radio');
  await pressControl('Delete folder');
  await pressControl('Delete');
  await screen.findByRole('radio', { name: 'All', checked: true });
  expect(await screen.findByText('God with us')).toBeOnTheScreen();
});

test('brings a deleted note back on Undo', async () => {
  await renderScreen('Notes', { seed: (context) => saveTestNote(context, { title: 'Hope' }) });
  await pressControl(/Hope/);
  await pressControl('More');
  await pressControl('Delete');
  await screen.findByText('Your first sermon starts here');
  await pressControl('Undo');
  expect(await screen.findByText('Hope')).toBeOnTheScreen();
});
