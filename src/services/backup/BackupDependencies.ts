import type { BackupRepository } from '../../database/backup/createBackupRepository';
import type { BackupStatusRepository } from '../../database/backup/createBackupStatusRepository';
import type { AppServices } from '../../device/AppServices';
import type { ExternalState } from '../../models/Backup';

export interface ExternalStateStore {
  readState(): Promise<ExternalState>;
  /** Must be idempotent: it runs again on the next launch if it is interrupted. */
  replaceState(state: ExternalState): Promise<void>;
  isAppLockEnabled(): boolean;
}

export interface BackupDependencies extends Pick<
  AppServices,
  'appVersion' | 'authenticator' | 'clock' | 'fileService' | 'randomSource' | 'subtle'
> {
  repository: BackupRepository;
  statusRepository: BackupStatusRepository;
  externalStateStore: ExternalStateStore;
}
