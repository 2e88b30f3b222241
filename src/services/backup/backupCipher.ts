import type { AppServices } from '../../device/AppServices';
import type { Subtle } from '../../device/Subtle';
import { BackupError } from '../../domain/backup/BackupError';
import {
  encodeBackupHeader,
  HEADER_BYTE_COUNT,
  MAX_BACKUP_BYTE_COUNT,
  NONCE_BYTE_COUNT,
  parseBackupHeader,
  SALT_BYTE_COUNT,
  TAG_BYTE_COUNT,
  type BackupHeader,
} from '../../domain/backup/backupFile';
import { concatenateBytes } from '../../domain/backup/concatenateBytes';

type Bytes = Uint8Array<ArrayBuffer>;

const ITERATION_COUNT = 600_000;
const KEY_BIT_COUNT = 256;

async function deriveKey(subtle: Subtle, password: string, header: BackupHeader): Promise<object> {
  const passwordBytes = new TextEncoder().encode(password.normalize('NFKC'));
  const passwordKey = await subtle.importKey('raw', passwordBytes, { name: 'PBKDF2' }, false, ['deriveBits']);
  const keyBits = await subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt: header.salt, iterations: header.iterationCount },
    passwordKey,
    KEY_BIT_COUNT,
  );
  return subtle.importKey('raw', new Uint8Array(keyBits), { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
}

/** Returns the whole `.sheaf` file. Refuses one that a restore would refuse for its size. */
export async function encryptBackup(
  { subtle, randomSource }: Pick<AppServices, 'subtle' | 'randomSource'>,
  plaintext: Bytes,
  password: string,
): Promise<Bytes> {
  const header: BackupHeader = {
    iterationCount: ITERATION_COUNT,
    salt: randomSource.getRandomBytes(SALT_BYTE_COUNT),
    nonce: randomSource.getRandomBytes(NONCE_BYTE_COUNT),
    ciphertextByteCount: plaintext.length + TAG_BYTE_COUNT,
  };
  if (HEADER_BYTE_COUNT + header.ciphertextByteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('journalTooLarge', `Plaintext has ${plaintext.length} bytes`);
  }
  const headerBytes = encodeBackupHeader(header);
  const key = await deriveKey(subtle, password, header);
  const algorithm = { name: 'AES-GCM', iv: header.nonce, additionalData: headerBytes } as const;
  return concatenateBytes([headerBytes, new Uint8Array(await subtle.encrypt(algorithm, key, plaintext))]);
}

export async function decryptBackup(subtle: Subtle, file: Bytes, password: string): Promise<Bytes> {
  const header = parseBackupHeader(file);
  const key = await deriveKey(subtle, password, header);
  const additionalData = file.slice(0, HEADER_BYTE_COUNT);
  const algorithm = { name: 'AES-GCM', iv: header.nonce, additionalData } as const;
  try {
    return new Uint8Array(await subtle.decrypt(algorithm, key, file.subarray(HEADER_BYTE_COUNT)));
  } catch (cause) {
    // GCM cannot distinguish a wrong key from modified bytes.
    throw new BackupError('wrongPassword', 'AES-GCM authentication failed', { cause });
  }
}
