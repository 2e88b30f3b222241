import { format } from 'date-fns/format';

import { JOURNAL_SCHEMA_VERSION } from '../../database/backup/tableSchemas';
import type { OutputFile } from '../../device/FileService';
import { BackupError } from '../../domain/backup/BackupError';
import { MIN_PASSWORD_LENGTH, validateBackupPassword } from '../../domain/backup/validateBackupPassword';
import type { ProgressListener } from '../../models/Backup';
import type { Timestamp } from '../../models/dates';
import { encryptBackup } from './backupCipher';
import { encodeContent } from './backupCodec';
import type { BackupDependencies } from './BackupDependencies';
import { authorizeJournalAccess } from './journalAuthorization';

export interface CreatedBackup {
  fileName: string;
  createdAt: Timestamp;
}

/** Each method resolves to null when the user cancels. */
export interface BackupService {
  /** Records the backup's date only after the saved file has been read back unchanged. */
  saveBackup(password: string, onProgress: ProgressListener): Promise<CreatedBackup | null>;
  /** Records nothing: the share sheet does not report whether the file was kept. */
  shareBackup(password: string, onProgress: ProgressListener): Promise<CreatedBackup | null>;
}

// Shares of the progress bar.
const READ_FRACTION = 0.6;
const ENCODE_FRACTION = 0.8;

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { appVersion, clock, externalStateStore, fileService, repository, statusRepository, subtle } =
    dependencies;

  async function createPlaintext(
    createdAt: Timestamp,
    onProgress: ProgressListener,
  ): Promise<OutputFile['bytes']> {
    const tables = await repository.readSnapshot((fraction) => onProgress(fraction * READ_FRACTION));
    const externalState = await externalStateStore.readState();
    return encodeContent({
      schemaVersion: JOURNAL_SCHEMA_VERSION,
      appVersion,
      createdAt,
      ...externalState,
      tables,
    });
  }

  async function createFile(
    password: string,
    onProgress: ProgressListener,
  ): Promise<{ file: OutputFile; backup: CreatedBackup } | null> {
    if (validateBackupPassword(password, password) !== 'ok') {
      throw new Error(`Invalid password: expected at least ${MIN_PASSWORD_LENGTH} characters`);
    }
    if (!(await authorizeJournalAccess(dependencies, 'Back up your journal'))) return null;
    const now = clock.getNow();
    const backup = {
      fileName: `Sheaf-${format(now, 'yyyy-MM-dd-HHmmss')}.sheaf`,
      createdAt: now.toISOString(),
    };
    const plaintext = await createPlaintext(backup.createdAt, onProgress);
    onProgress(ENCODE_FRACTION);
    const bytes = await encryptBackup(dependencies, plaintext, password);
    onProgress(1);
    return { file: { name: backup.fileName, mimeType: 'application/octet-stream', bytes }, backup };
  }

  // The hash is native; comparing the bytes in JavaScript would block the interface.
  async function computeHash(bytes: OutputFile['bytes']): Promise<string> {
    return new Uint8Array(await subtle.digest('SHA-256', bytes)).join();
  }

  return {
    async saveBackup(password, onProgress) {
      const output = await createFile(password, onProgress);
      if (!output) return null;
      const result = await fileService.saveFile(output.file);
      if (result.status === 'cancelled') return null;
      if ((await computeHash(await result.file.readBytes())) !== (await computeHash(output.file.bytes))) {
        throw new BackupError('readBackMismatch', `${output.file.name} differs from the bytes written`);
      }
      await statusRepository.recordBackup(output.backup.createdAt);
      return output.backup;
    },

    async shareBackup(password, onProgress) {
      const output = await createFile(password, onProgress);
      if (!output) return null;
      await fileService.shareFile(output.file);
      return output.backup;
    },
  };
}
