import type { SqlExecutor } from '../../device/SqlDatabase';
import { toNameKey } from '../../domain/text/normalizeText';
import type { Folder } from '../../models/Folder';
import type { RepositoryContext } from '../RepositoryContext';

export class DuplicateFolderNameError extends Error {
  constructor(name: string) {
    super(`Folder name "${name}" is already in use`);
    this.name = 'DuplicateFolderNameError';
  }
}

export interface FolderRepository {
  /** Oldest first, so that a folder keeps its position. */
  listFolders(): Promise<Folder[]>;
  /** Resolves to the new folder's id. */
  createFolder(name: string): Promise<string>;
  renameFolder(folderId: string, name: string): Promise<void>;
  /** Keeps the folder's notes. */
  deleteFolder(folderId: string): Promise<void>;
  moveNote(noteId: string, folderId: string | null): Promise<void>;
}

async function writeFolder(transaction: SqlExecutor, folder: Folder): Promise<void> {
  const params = { ...folder, name: folder.name.trim(), nameKey: toNameKey(folder.name) };
  if (params.nameKey === '') throw new Error('Invalid folder name: name is blank');
  const conflict = await transaction.getFirst(
    'SELECT 1 FROM folders WHERE name_key = :nameKey AND id <> :id',
    params,
  );
  if (conflict) throw new DuplicateFolderNameError(params.name);
  await transaction.run(
    `INSERT INTO folders (id, name, name_key, created_at)
     VALUES (:id, :name, :nameKey, :createdAt)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key`,
    params,
  );
}

export function createFolderRepository({ database, clock, createId }: RepositoryContext): FolderRepository {
  function saveFolder(id: string, name: string): Promise<void> {
    const createdAt = clock.getNow().toISOString();
    return database.runTransaction((transaction) => writeFolder(transaction, { id, name, createdAt }));
  }

  return {
    listFolders: () =>
      database.getAll<Folder>(
        'SELECT id, name, created_at AS createdAt FROM folders ORDER BY created_at, rowid',
      ),

    async createFolder(name) {
      const folderId = createId();
      await saveFolder(folderId, name);
      return folderId;
    },

    renameFolder: saveFolder,

    async deleteFolder(folderId) {
      await database.run('DELETE FROM folders WHERE id = ?', [folderId]);
    },

    moveNote: (noteId, folderId) =>
      database.runTransaction(async (transaction) => {
        await transaction.run('UPDATE notes SET folder_id = ? WHERE id = ?', [folderId, noteId]);
        // Saving an older draft must not move the note back.
        await transaction.run('UPDATE note_drafts SET folder_id = ? WHERE note_id = ?', [folderId, noteId]);
      }),
  };
}
