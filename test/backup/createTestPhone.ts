import { createBackupRepository } from '../../src/database/backup/createBackupRepository';
import { createBackupStatusRepository } from '../../src/database/backup/createBackupStatusRepository';
import type { SqlDatabase } from '../../src/device/SqlDatabase';
import type { BackupContent } from '../../src/models/Backup';
import type { BackupDependencies } from '../../src/services/backup/BackupDependencies';
import { createBackupService, type BackupService } from '../../src/services/backup/createBackupService';
import { createRestoreService, type RestoreService } from '../../src/services/backup/createRestoreService';
import { createTestContext, type TestContext } from '../createTestContext';
import { createTestServices, type TestServices } from '../createTestServices';
import { InMemoryExternalStateStore } from '../fakes/InMemoryExternalStateStore';
import { BACKUP_PASSWORD } from './backupPassword';

type Bytes = Uint8Array<ArrayBuffer>;

export interface TestPhone
  extends
    TestContext,
    BackupService,
    RestoreService,
    Pick<TestServices, 'authenticator' | 'fileService'>,
    Pick<BackupDependencies, 'statusRepository'> {
  externalStateStore: InMemoryExternalStateStore;
  createBackupFile(): Promise<Bytes>;
  openBackupFile(bytes: Bytes): Promise<BackupContent>;
  restoreBackupFile(bytes: Bytes): Promise<boolean>;
}

export function ignoreProgress(): void {}

/** A journal with the backup and restore services, and fakes for everything outside SQLite. */
export async function createTestPhone(database?: SqlDatabase): Promise<TestPhone> {
  const context = await createTestContext(database);
  const dependencies = {
    ...createTestServices({ clock: context.clock }),
    repository: createBackupRepository(context),
    statusRepository: createBackupStatusRepository(context),
    externalStateStore: new InMemoryExternalStateStore(),
  };
  const phone: TestPhone = {
    ...context,
    ...dependencies,
    ...createBackupService(dependencies),
    ...createRestoreService(dependencies),
    async createBackupFile() {
      await phone.saveBackup(BACKUP_PASSWORD, ignoreProgress);
      const file = phone.fileService.savedFiles.pop();
      if (!file) throw new Error('saveBackup wrote no file');
      return file.bytes;
    },
    openBackupFile: (bytes) => phone.openBackup({ fileName: 'backup.sheaf', bytes }, BACKUP_PASSWORD),
    restoreBackupFile: async (bytes) =>
      phone.restoreBackup(await phone.openBackupFile(bytes), ignoreProgress),
  };
  return phone;
}
