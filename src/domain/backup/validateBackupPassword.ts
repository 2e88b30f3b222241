export const MIN_PASSWORD_LENGTH = 8;

/** Compares the normalised forms, from which the key is derived. Length is counted in code points. */
export function validateBackupPassword(password: string, repetition: string): 'ok' | 'tooShort' | 'mismatch' {
  const normalizedPassword = password.normalize('NFKC');
  if ([...normalizedPassword].length < MIN_PASSWORD_LENGTH) return 'tooShort';
  return normalizedPassword === repetition.normalize('NFKC') ? 'ok' : 'mismatch';
}
