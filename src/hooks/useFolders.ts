import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createFolderRepository } from '../database/folders/createFolderRepository';
import type { Folder } from '../models/Folder';
import { useRepository } from './useRepository';

export function useFolders(): UseQueryResult<Folder[]> {
  const repository = useRepository(createFolderRepository);
  return useQuery({
    queryKey: ['folders'],
    meta: { reads: ['folders'] },
    queryFn: () => repository.listFolders(),
  });
}

export function useFolder(folderId: string | null): Folder | undefined {
  return useFolders().data?.find((folder) => folder.id === folderId);
}

/** Renames the folder `folderId`, or creates one when it is absent. The data is the folder's id. */
export function useSaveFolder(folderId?: string): UseMutationResult<string, Error, string> {
  const repository = useRepository(createFolderRepository);
  return useMutation({
    mutationFn: async (name) => {
      if (folderId === undefined) return repository.createFolder(name);
      await repository.renameFolder(folderId, name);
      return folderId;
    },
    meta: { writes: ['folders'], errorMessage: null },
  });
}

export function useDeleteFolder(): UseMutationResult<void, Error, string> {
  const repository = useRepository(createFolderRepository);
  return useMutation({
    mutationFn: (folderId) => repository.deleteFolder(folderId),
    meta: { writes: ['folders', 'notes'] },
  });
}

export function useMoveNote(noteId: string): UseMutationResult<void, Error, string | null> {
  const repository = useRepository(createFolderRepository);
  return useMutation({
    mutationFn: (folderId) => repository.moveNote(noteId, folderId),
    meta: { writes: ['notes'] },
  });
}
