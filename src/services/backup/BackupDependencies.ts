import type { BackupRepository } from '../../database/backup/createBackupRepository';
import type { AppServices } from '../../device/AppServices';
import type { ExternalState } from '../../models/Backup';
import type { Timestamp } from '../../models/dates';

export interface ExternalStateStore {
  readState(): Promise<ExternalState>;
  /** Must be idempotent: it runs again on the next launch if it is interrupted. */
  replaceState(state: ExternalState): Promise<void>;
  isAppLockEnabled(): boolean;
  recordBackup(createdAt: Timestamp): Promise<void>;
}

export interface BackupDependencies extends Pick<
  AppServices,
  'appVersion' | 'authenticator' | 'clock' | 'fileService' | 'randomSource' | 'subtle'
> {
  repository: BackupRepository;
  externalStateStore: ExternalStateStore;
}
