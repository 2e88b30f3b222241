import { BackupError } from './BackupError';

type Bytes = Uint8Array<ArrayBuffer>;

export const MAX_BACKUP_BYTE_COUNT = 256 * 1024 * 1024;
export const SALT_BYTE_COUNT = 16;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;
export const HEADER_BYTE_COUNT = 45;

const MAGIC = Array.from('SHEAFBAK', (character) => character.charCodeAt(0));
const FORMAT_VERSION = 1;
const MAX_ITERATION_COUNT = 5_000_000;
const OFFSETS = { version: 8, iterationCount: 9, salt: 13, nonce: 29, ciphertextByteCount: 41 };

export interface BackupHeader {
  iterationCount: number;
  salt: Bytes;
  nonce: Bytes;
  /** Includes the authentication tag. */
  ciphertextByteCount: number;
}

export function encodeBackupHeader(header: BackupHeader): Bytes {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC);
  view.setUint8(OFFSETS.version, FORMAT_VERSION);
  view.setUint32(OFFSETS.iterationCount, header.iterationCount);
  bytes.set(header.salt, OFFSETS.salt);
  bytes.set(header.nonce, OFFSETS.nonce);
  view.setUint32(OFFSETS.ciphertextByteCount, header.ciphertextByteCount);
  return bytes;
}

function assertWithinLimits(
  { iterationCount, ciphertextByteCount }: BackupHeader,
  fileByteCount: number,
): void {
  const expectedByteCount = HEADER_BYTE_COUNT + ciphertextByteCount;
  const sizes = `File has ${fileByteCount} bytes; header declares ${expectedByteCount}`;
  if (iterationCount > MAX_ITERATION_COUNT) {
    throw new BackupError(
      'tooManyIterations',
      `iterationCount ${iterationCount} exceeds ${MAX_ITERATION_COUNT}`,
    );
  }
  if (iterationCount === 0) throw new BackupError('damaged', 'iterationCount is 0');
  if (expectedByteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError('tooLarge', sizes);
  if (fileByteCount < expectedByteCount) throw new BackupError('truncated', sizes);
  if (fileByteCount > expectedByteCount || ciphertextByteCount < TAG_BYTE_COUNT) {
    throw new BackupError('damaged', sizes);
  }
}

/** Checks everything that can be checked without the password. */
export function parseBackupHeader(file: Bytes): BackupHeader {
  if (file.length === 0 || file.subarray(0, MAGIC.length).some((byte, index) => byte !== MAGIC[index])) {
    throw new BackupError('notBackup', 'File does not start with SHEAFBAK');
  }
  // The version is checked before the length: a later format may have a shorter header.
  const version = file[OFFSETS.version] ?? FORMAT_VERSION;
  if (version !== FORMAT_VERSION) {
    throw new BackupError(
      version > FORMAT_VERSION ? 'newerVersion' : 'damaged',
      `Format version is ${version}`,
    );
  }
  if (file.length < HEADER_BYTE_COUNT) throw new BackupError('truncated', `Header has ${file.length} bytes`);

  const view = new DataView(file.buffer, file.byteOffset, HEADER_BYTE_COUNT);
  const header = {
    iterationCount: view.getUint32(OFFSETS.iterationCount),
    salt: file.slice(OFFSETS.salt, OFFSETS.nonce),
    nonce: file.slice(OFFSETS.nonce, OFFSETS.ciphertextByteCount),
    ciphertextByteCount: view.getUint32(OFFSETS.ciphertextByteCount),
  };
  assertWithinLimits(header, file.length);
  return header;
}
