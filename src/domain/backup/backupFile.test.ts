import fc from 'fast-check';

import { BackupError } from './BackupError';
import {
  encodeBackupHeader,
  MAX_BACKUP_BYTE_COUNT,
  parseBackupHeader,
  type BackupHeader,
} from './backupFile';
import { concatenateBytes } from './concatenateBytes';

const HEADER: BackupHeader = {
  iterationCount: 600_000,
  salt: new Uint8Array(16).fill(0xaa),
  nonce: new Uint8Array(12).fill(0xbb),
  ciphertextByteCount: 20,
};

function buildFile(overrides: Partial<BackupHeader> = {}, bodyByteCount = 20): Uint8Array<ArrayBuffer> {
  return concatenateBytes([encodeBackupHeader({ ...HEADER, ...overrides }), new Uint8Array(bodyByteCount)]);
}

function getOutcome(file: Uint8Array<ArrayBuffer>): string {
  try {
    parseBackupHeader(file);
    return 'ok';
  } catch (error) {
    if (error instanceof BackupError) return error.reason;
    throw error;
  }
}

test('encodes the documented 45-byte layout', () => {
  expect(Buffer.from(encodeBackupHeader(HEADER)).toString('hex')).toBe(
    `${Buffer.from('SHEAFBAK').toString('hex')}01000927c0${'aa'.repeat(16)}${'bb'.repeat(12)}00000014`,
  );
});

test('parses the header that it encoded', () => {
  expect(parseBackupHeader(buildFile())).toEqual(HEADER);
});

test.each([
  ['an empty file', new Uint8Array(), 'notBackup'],
  ['another kind of file', new TextEncoder().encode('{"title": "Sermon"}'), 'notBackup'],
  ['format version 2', buildFile().fill(2, 8, 9), 'newerVersion'],
  ['format version 0', buildFile().fill(0, 8, 9), 'damaged'],
  ['5,000,000 iterations', buildFile({ iterationCount: 5_000_000 }), 'ok'],
  ['5,000,001 iterations', buildFile({ iterationCount: 5_000_001 }), 'tooManyIterations'],
  ['0 iterations', buildFile({ iterationCount: 0 }), 'damaged'],
  [
    'a declared size past the limit',
    buildFile({ ciphertextByteCount: MAX_BACKUP_BYTE_COUNT - 44 }),
    'tooLarge',
  ],
  ['trailing bytes', buildFile({}, 21), 'damaged'],
  ['a body shorter than the tag', buildFile({ ciphertextByteCount: 15 }, 15), 'damaged'],
])('classifies %s', (_title, file, expectedOutcome) => {
  expect(getOutcome(file)).toBe(expectedOutcome);
});

test('reports every non-empty proper prefix of a file as truncated', () => {
  const file = buildFile();
  const outcomes = Array.from(file.slice(1), (_byte, index) => getOutcome(file.slice(0, index + 1)));
  expect(new Set(outcomes)).toEqual(new Set(['truncated']));
});

test('throws only BackupError on a valid prefix followed by arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.nat(45), fc.uint8Array({ maxLength: 100 }), (prefixLength, bytes) => {
      expect(() => getOutcome(concatenateBytes([buildFile().slice(0, prefixLength), bytes]))).not.toThrow();
    }),
    { numRuns: 2000 },
  );
});
