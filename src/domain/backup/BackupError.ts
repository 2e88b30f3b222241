export type BackupErrorReason =
  | 'notBackup'
  | 'truncated'
  | 'damaged'
  | 'newerVersion'
  | 'tooLarge'
  | 'tooManyIterations'
  | 'wrongPassword'
  | 'journalTooLarge'
  | 'readBackMismatch'
  | 'noPasscode'
  | 'authenticationFailed'
  /** The journal was replaced, and the external state was not. */
  | 'externalStatePending';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}
