import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { createBackupStatusRepository } from '../database/backup/createBackupStatusRepository';
import type { ProgressListener } from '../models/Backup';
import type { Timestamp } from '../models/dates';
import { createBackupDependencies } from '../services/backup/createBackupDependencies';
import { createBackupService, type CreatedBackup } from '../services/backup/createBackupService';
import { isJournalProtected } from '../services/backup/journalAuthorization';
import { useAuthenticationMethod } from './useAuthentication';
import { useCurrentDate } from './useCurrentDate';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

export interface BackupRequest {
  destination: 'directory' | 'shareSheet';
  password: string;
}

export function useLastBackupTime(): UseQueryResult<Timestamp | null> {
  const repository = useRepository(createBackupStatusRepository);
  return useQuery({
    queryKey: ['backup', 'lastTime'],
    queryFn: () => repository.getLastBackupTime(),
    meta: { reads: ['backupStatus'] },
  });
}

export function useBackupReminder(): { isDue: boolean; dismissReminder(): void } {
  const repository = useRepository(createBackupStatusRepository);
  const currentDate = useCurrentDate();
  const query = useQuery({
    queryKey: ['backup', 'reminder', currentDate],
    queryFn: () => repository.isReminderDue(),
    meta: { reads: ['backupStatus', 'prayers'] },
  });
  const dismissal = useMutation({
    mutationFn: () => repository.dismissReminder(),
    meta: { writes: ['backupStatus'] },
  });
  return { isDue: query.data === true, dismissReminder: () => dismissal.mutate() };
}

/** True when backup, restore and erase need an authentication that this phone can't perform. */
export function useIsPasscodeMissing(): boolean {
  const dependencies = createBackupDependencies(useServices());
  const method = useAuthenticationMethod();
  const query = useQuery({
    queryKey: ['backup', 'isProtected'],
    queryFn: () => isJournalProtected(dependencies),
    staleTime: 0,
    meta: { reads: ['prayers'] },
  });
  return method === 'none' && query.data === true;
}

export function useCreateBackup(
  onProgress: ProgressListener,
): UseMutationResult<CreatedBackup | null, Error, BackupRequest> {
  const dependencies = createBackupDependencies(useServices());
  return useMutation({
    mutationFn: ({ destination, password }: BackupRequest) => {
      const { saveBackup, shareBackup } = createBackupService(dependencies);
      return (destination === 'directory' ? saveBackup : shareBackup)(password, onProgress);
    },
    // The cache must not keep the password.
    gcTime: 0,
    meta: { writes: ['backupStatus'], errorMessage: null },
  });
}

export function useRecordBackup(): UseMutationResult<void, Error, Timestamp> {
  const repository = useRepository(createBackupStatusRepository);
  return useMutation({
    mutationFn: (createdAt: Timestamp) => repository.recordBackup(createdAt),
    meta: { writes: ['backupStatus'] },
  });
}
