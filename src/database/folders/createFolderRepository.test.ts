import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { createNoteRepository } from '../notes/createNoteRepository';
import {
  createFolderRepository,
  DuplicateFolderNameError,
  type FolderRepository,
} from './createFolderRepository';

let context: TestContext;
let folders: FolderRepository;
let folderId: string;
beforeEach(async () => {
  context = await createTestContext();
  folders = createFolderRepository(context);
  folderId = await folders.createFolder('Église');
});

test('rejects a new name that differs only in case and spacing', async () => {
  await expect(folders.createFolder(' éGLISE ')).rejects.toThrow(DuplicateFolderNameError);
});

test("rejects renaming a folder to another folder's name", async () => {
  const otherId = await folders.createFolder('Midweek');
  await expect(folders.renameFolder(otherId, 'église')).rejects.toThrow(DuplicateFolderNameError);
});

test('renames a folder to its own name in another case', async () => {
  await folders.renameFolder(folderId, 'ÉGLISE');
  expect(await folders.listFolders()).toMatchObject([{ id: folderId, name: 'ÉGLISE' }]);
});

test('keeps the notes of a deleted folder', async () => {
  const noteId = await saveTestNote(context, { folderId });
  await folders.deleteFolder(folderId);
  expect(await createNoteRepository(context).getNote(noteId)).toMatchObject({ folderId: null });
});
