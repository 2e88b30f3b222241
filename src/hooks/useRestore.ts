import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { BackupError } from '../domain/backup/BackupError';
import type { BackupContent, ProgressListener } from '../models/Backup';
import { createBackupDependencies } from '../services/backup/createBackupDependencies';
import {
  createRestoreService,
  type PickedBackup,
  type RestoreService,
} from '../services/backup/createRestoreService';
import { restartApp } from '../stores/launchStore';
import { showSnackbar } from '../stores/snackbarStore';
import { useServices } from './useServices';

// The screens show each failure, and the cache must not keep a password or a decrypted journal.
const MUTATION_OPTIONS = { gcTime: 0, meta: { errorMessage: null } };

function useRestoreService(): RestoreService {
  return createRestoreService(createBackupDependencies(useServices()));
}

function useJournalReplacement<Variables>(
  replaceJournal: (variables: Variables) => Promise<boolean>,
  successMessage: string,
): UseMutationResult<boolean, Error, Variables> {
  return useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: replaceJournal,
    onSuccess: (isReplaced) => {
      if (!isReplaced) return;
      restartApp();
      showSnackbar({ message: successMessage });
    },
    onError: (error) => {
      // Startup applies the pending state again, and shows its own failure screen if that fails too.
      if (error instanceof BackupError && error.reason === 'externalStatePending') restartApp();
    },
  });
}

export function usePickBackup(): UseMutationResult<PickedBackup | null, Error, void> {
  const service = useRestoreService();
  return useMutation({ ...MUTATION_OPTIONS, mutationFn: () => service.pickBackup() });
}

export function useOpenBackup(backup: PickedBackup): UseMutationResult<BackupContent, Error, string> {
  const service = useRestoreService();
  return useMutation({
    ...MUTATION_OPTIONS,
    mutationFn: (password: string) => service.openBackup(backup, password),
  });
}

export function useRestoreBackup(
  onProgress: ProgressListener,
): UseMutationResult<boolean, Error, BackupContent> {
  const service = useRestoreService();
  return useJournalReplacement(
    (content: BackupContent) => service.restoreBackup(content, onProgress),
    'Your journal is restored.',
  );
}

export function useEraseJournal(): UseMutationResult<boolean, Error, void> {
  const service = useRestoreService();
  return useJournalReplacement<void>(() => service.eraseJournal(), 'Everything was erased from this phone.');
}
