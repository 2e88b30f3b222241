import { screen } from '@testing-library/react-native';

import { saveTestNote } from '../../../test/factories/saveTestNote';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import { pressControl } from '../../../test/pressControl';
import { renderScreen } from '../../../test/renderScreen';
import { createNoteListRepository } from '../../database/notes/createNoteListRepository';
import type { RepositoryContext } from '../../database/RepositoryContext';
import { MAX_FILE_BYTE_COUNT, OUTLINE_EXAMPLE } from '../../domain/import/outlineFormat';

const FIRST_NOTE = { title: 'Living water', date: '2026-05-17' };
const SECOND_NOTE = { title: 'Bread of life', date: '2026-05-24' };

async function chooseFile(content: string, seed?: (context: RepositoryContext) => Promise<unknown>) {
  const { services, context } = await renderScreen({ name: 'NoteImport' }, { seed });
  services.fileService.fileToPick = { name: 'sermons.json', content };
  await pressControl('Choose a file');
  return context;
}

async function listTitles(context: RepositoryContext): Promise<string[]> {
  const { notes } = await createNoteListRepository(context).listNotes(null);
  return notes.map((note) => note.title);
}

test('imports the example that it shows', async () => {
  const context = await chooseFile(OUTLINE_EXAMPLE);
  await pressControl('Add 1 note');
  await screen.findByText('1 note added');
  expect(await listTitles(context)).toEqual(['The lost sheep']);
});

test('lists the errors and saves no note, not even a valid one', async () => {
  const context = await chooseFile(`[${JSON.stringify(FIRST_NOTE)},\n{"date": "2026-05-24"}]`);
  expect(await screen.findByText('Line 2')).toBeOnTheScreen();
  expect(screen.getByText(/Note 2: The title is missing/)).toBeOnTheScreen();
  expect(await listTitles(context)).toEqual([]);
});

test('leaves out a note that already exists', async () => {
  const context = await chooseFile(JSON.stringify([FIRST_NOTE, SECOND_NOTE]), (journal) =>
    saveTestNote(journal, FIRST_NOTE),
  );
  expect(await screen.findByRole('checkbox', { name: /Already in your notes/ })).not.toBeChecked();
  await pressControl('Add 1 note');
  await screen.findByText('1 note added');
  expect(await listTitles(context)).toEqual([SECOND_NOTE.title, FIRST_NOTE.title]);
});

test('adds an existing note again once it is selected', async () => {
  const context = await chooseFile(JSON.stringify(FIRST_NOTE), (journal) =>
    saveTestNote(journal, FIRST_NOTE),
  );
  await pressControl(/Living water/, 'checkbox');
  await pressControl('Add 1 note');
  await screen.findByText('1 note added');
  expect(await listTitles(context)).toHaveLength(2);
});

test('names the keys that it ignores', async () => {
  await chooseFile(JSON.stringify({ ...FIRST_NOTE, church: 'Hillside' }));
  expect(await screen.findByText('Sheaf doesn’t read “church”.')).toBeOnTheScreen();
});

test('explains a file that is too large', async () => {
  await chooseFile(' '.repeat(MAX_FILE_BYTE_COUNT + 1));
  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
});

test('keeps the preview and says so when the write fails', async () => {
  const context = await chooseFile(JSON.stringify(FIRST_NOTE));
  await injectWriteFailure(context.database, 'notes');
  await pressControl('Add 1 note');
  expect(await screen.findByText(/No notes were added/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Living water/ })).toBeChecked();
});
