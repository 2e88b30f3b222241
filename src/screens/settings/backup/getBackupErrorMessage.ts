import { BackupError, type BackupErrorReason } from '../../../domain/backup/BackupError';

export const BACKUP_ERROR_MESSAGES: Record<BackupErrorReason, string> = {
  notBackup: 'That file isn’t a Sheaf backup. Look for one whose name ends in .sheaf.',
  truncated: 'That backup is cut short. It may not have finished copying, so try downloading it again.',
  damaged: 'That backup is damaged and can’t be restored. Try another one.',
  newerVersion: 'That backup comes from a newer version of Sheaf. Update the app, then try again.',
  tooLarge: 'That file is larger than 256 MB, the most that Sheaf can restore.',
  tooManyIterations: 'That backup would take too long to unlock. It wasn’t made by this version of Sheaf.',
  wrongPassword: 'Wrong password',
  journalTooLarge:
    'Your journal is larger than the 256 MB that a backup can hold. Emptying the trash may help.',
  readBackMismatch:
    'The saved file didn’t come out whole, so please don’t rely on it. Try saving somewhere else.',
  noPasscode: 'Set a passcode in your phone’s Settings, then come back. Nothing has been deleted.',
  authenticationFailed: 'Your phone couldn’t confirm that it’s you. Nothing has changed.',
  externalStatePending: 'Close Sheaf and open it again to finish.',
};

export function getBackupErrorMessage(error: Error, defaultMessage: string): string {
  return error instanceof BackupError ? BACKUP_ERROR_MESSAGES[error.reason] : defaultMessage;
}
