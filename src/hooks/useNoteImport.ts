import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createImportRepository } from '../database/import/createImportRepository';
import type { Outline, PickedOutlineFile } from '../models/Outline';
import { pickOutlineFile } from '../services/pickOutlineFile';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

export function usePickOutlineFile(): UseMutationResult<PickedOutlineFile | null, Error, void> {
  const { fileService } = useServices();
  const repository = useRepository(createImportRepository);
  return useMutation({
    mutationFn: () => pickOutlineFile(fileService, repository),
    meta: { errorMessage: 'That file couldn’t be opened. Please choose it again.' },
  });
}

export function useImportOutlines(): UseMutationResult<void, Error, readonly Outline[]> {
  const repository = useRepository(createImportRepository);
  return useMutation({
    mutationFn: repository.importOutlines,
    meta: {
      writes: ['notes'],
      errorMessage: 'No notes were added. Check your phone’s storage and try again.',
    },
  });
}
