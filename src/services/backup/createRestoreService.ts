import type { JournalReplacement } from '../../database/backup/createBackupRepository';
import { JOURNAL_SCHEMA_VERSION } from '../../database/backup/tableSchemas';
import { BackupError } from '../../domain/backup/BackupError';
import { MAX_BACKUP_BYTE_COUNT, parseBackupHeader } from '../../domain/backup/backupFile';
import { parseBackupJson } from '../../domain/backup/backupJson';
import type { BackupContent, ProgressListener } from '../../models/Backup';
import { decryptBackup } from './backupCipher';
import { decodeText } from './backupCodec';
import type { BackupDependencies } from './BackupDependencies';
import { authorizeJournalAccess } from './journalAuthorization';

export interface PickedBackup {
  fileName: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface RestoreService {
  /** Rejects a file whose header is invalid, before a password is asked for. Null when cancelled. */
  pickBackup(): Promise<PickedBackup | null>;
  /** Decrypts and validates, and changes nothing. */
  openBackup(backup: PickedBackup, password: string): Promise<BackupContent>;
  /** `content` comes from `openBackup`. Resolves to false when the user cancels authentication. */
  restoreBackup(content: BackupContent, onProgress: ProgressListener): Promise<boolean>;
  eraseJournal(): Promise<boolean>;
  /** Completes a restore or erase that was interrupted after its transaction. */
  applyPendingState(): Promise<void>;
}

export function createRestoreService(dependencies: BackupDependencies): RestoreService {
  const { authenticator, externalStateStore, fileService, repository, subtle } = dependencies;

  async function applyPendingState(): Promise<void> {
    const state = await repository.getPendingExternalState();
    if (!state) return;
    await externalStateStore.replaceState(state);
    await repository.clearPendingExternalState();
  }

  async function replaceAllData(
    replacement: JournalReplacement,
    onProgress: ProgressListener,
  ): Promise<void> {
    await repository.replaceJournal(replacement, onProgress);
    try {
      await applyPendingState();
    } catch (cause) {
      throw new BackupError('externalStatePending', 'Journal replaced; external state is pending', { cause });
    }
  }

  return {
    async pickBackup() {
      const result = await fileService.pickFile({ maxByteCount: MAX_BACKUP_BYTE_COUNT });
      if (result.status === 'cancelled') return null;
      if (result.status === 'tooLarge') {
        throw new BackupError('tooLarge', `File exceeds ${MAX_BACKUP_BYTE_COUNT} bytes`);
      }
      const bytes = await result.file.readBytes();
      parseBackupHeader(bytes);
      return { fileName: result.file.name, bytes };
    },

    async openBackup({ bytes }, password) {
      const json = await decodeText(await decryptBackup(subtle, bytes, password));
      const content = parseBackupJson(json, JOURNAL_SCHEMA_VERSION);
      await repository.validateContent(content);
      return content;
    },

    async restoreBackup({ tables, settings, groupUserId, createdAt }, onProgress) {
      if (!(await authorizeJournalAccess(dependencies, 'Restore your journal'))) return false;
      const canAuthenticate = (await authenticator.getMethod()) !== 'none';
      const restoredSettings = {
        ...settings,
        appLock: settings.appLock === true && canAuthenticate,
        hasCompletedOnboarding: true,
      };
      await replaceAllData({ tables, settings: restoredSettings, groupUserId, createdAt }, onProgress);
      return true;
    },

    async eraseJournal() {
      if (!(await authorizeJournalAccess(dependencies, 'Erase all data'))) return false;
      await replaceAllData({ tables: {}, settings: {}, groupUserId: null, createdAt: null }, () => undefined);
      return true;
    },

    applyPendingState,
  };
}
