import { createBackupRepository } from '../../database/backup/createBackupRepository';
import { createBackupStatusRepository } from '../../database/backup/createBackupStatusRepository';
import type { AppServices } from '../../device/AppServices';
import { createRepositoryContext } from '../createRepositoryContext';
import type { BackupDependencies } from './BackupDependencies';
import { createExternalStateStore } from './createExternalStateStore';

export function createBackupDependencies(services: AppServices): BackupDependencies {
  const context = createRepositoryContext(services);
  return {
    ...services,
    repository: createBackupRepository(context),
    statusRepository: createBackupStatusRepository(context),
    externalStateStore: createExternalStateStore(services),
  };
}
