import { BackupError } from '../../domain/backup/BackupError';
import type { BackupDependencies } from './BackupDependencies';

export async function isJournalProtected(dependencies: BackupDependencies): Promise<boolean> {
  return dependencies.externalStateStore.isAppLockEnabled() || dependencies.repository.hasPrivatePrayers();
}

/** Guards backup, restore and erase. Resolves to false when the user cancels the prompt. */
export async function authorizeJournalAccess(
  dependencies: BackupDependencies,
  promptMessage: string,
): Promise<boolean> {
  if (!(await isJournalProtected(dependencies))) return true;
  const result = await dependencies.authenticator.authenticate(promptMessage);
  if (result === 'noPasscode') throw new BackupError('noPasscode', 'Device has no passcode');
  if (result === 'failed') throw new BackupError('authenticationFailed', 'Authentication failed');
  return result === 'ok';
}
